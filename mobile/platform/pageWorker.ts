import type { JobReply, JobRequest } from '@text-editor/core/worker/jobs';
import { createWorker } from '@text-editor/core/worker/worker';
import { create } from 'zustand';

export interface PageJob {
    id: number;
    request: JobRequest;
    finish(reply: JobReply): void;
}

/** The jobs under way. `WorkerPages` mounts a hidden page for each. */
export const usePageJobs = create<{ jobs: PageJob[] }>(() => ({ jobs: [] }));

let lastId = 0;

export const pageWorker = createWorker(
    (request) =>
        new Promise((resolve) => {
            const id = ++lastId;
            const finish = (reply: JobReply): void => {
                usePageJobs.setState(({ jobs }) => ({ jobs: jobs.filter((job) => job.id !== id) }));
                resolve(reply);
            };
            usePageJobs.setState(({ jobs }) => ({ jobs: [...jobs, { id, request, finish }] }));
        }),
);
