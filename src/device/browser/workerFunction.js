import { wrap } from 'comlink';
import Problem from '../../utilities/Problem';

// Gives the function that a worker exposes. Its calls reject if the worker cannot be loaded.
export default function workerFunction(worker) {
    const remote = wrap(worker);
    const loaded = new Promise((resolve, reject) => {
        worker.addEventListener('message', () => resolve(), { once: true });
        worker.onerror = () =>
            reject(
                new Problem(
                    'Part of Lonehue could not be loaded',
                    'Check your connection and reload the page.',
                ),
            );
    });
    return async (...args) => (await Promise.all([remote(...args), loaded]))[0];
}
