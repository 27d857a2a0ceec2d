import { Worker as Thread } from 'node:worker_threads';
import type { JobReply } from '@text-editor/core/worker/jobs';
import { createWorker, type Worker } from '@text-editor/core/worker/worker';

/** By default the script is the one that the build puts beside the host's. */
export function createThreadWorker(script?: string): Worker {
    return createWorker((listener) => {
        const thread = new Thread(script ?? new URL('worker.js', import.meta.url));
        thread.on('message', (reply: JobReply) => listener.replied(reply));
        thread.on('error', () => listener.died());
        return {
            queues: true,
            send: (request, given) => thread.postMessage(request, given),
            end: () => void thread.terminate(),
        };
    });
}
