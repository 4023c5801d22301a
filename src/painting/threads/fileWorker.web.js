import { serveCalls } from '../../device/browser/lastingWorker';
import { createCodecs } from '../encoding/codecs';
import { createFileJobs } from '../encoding/fileJobs';

serveCalls(async () => {
    const jobs = createFileJobs(createCodecs());
    return (job, ...args) => jobs[job](...args);
});
