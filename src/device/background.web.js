import workerFunction from './browser/workerFunction';

export default workerFunction(
    new Worker(new URL('./browser/darkroomWorker', window.location.href)),
);
