import { Failure } from '../failure';
import type { JobReply, JobRequest, Jobs } from './jobs';

type Input<Name extends keyof Jobs> = Parameters<Jobs[Name]> extends [infer Value] ? Value : null;

/** Does heavy work off the app's thread. */
export interface Worker {
    run<Name extends keyof Jobs>(name: Name, input: Input<Name>): Promise<ReturnType<Jobs[Name]>>;
}

export const WORKER_DIED: JobReply = { code: 'other', message: 'The work was interrupted. Try again.' };

/** `carry` gives each job a thread of its own that ends with it, so no job waits for another and no secret lingers. */
export function createWorker(carry: (request: JobRequest) => Promise<JobReply>): Worker {
    return {
        async run(name, input) {
            const reply = await carry({ name, input });
            if ('code' in reply) throw new Failure(reply.code, reply.message);
            return reply.output as never;
        },
    };
}
