import { once } from 'node:events';
import { Worker as Thread } from 'node:worker_threads';
import type { JobReply } from '@text-editor/core/worker/jobs';
import { createWorker } from '@text-editor/core/worker/worker';

export const threadWorker = createWorker(async (request) => {
    // The build puts the script beside the host's.
    const thread = new Thread(new URL('worker.js', import.meta.url), { workerData: request });
    const [reply] = (await once(thread, 'message')) as [JobReply];
    return reply;
});
