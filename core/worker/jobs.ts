// Runs inside the worker. Elsewhere import only its types, so that the jobs' libraries stay out of the app's bundle.
import { Failure, type FailureCode, messageOf } from '../failure';
import { generateKey, lockKey, openKey } from '../keys/keyJobs';

/** Each takes one value and returns one, both JSON data. */
const JOBS = { generateKey, openKey, lockKey };

export type Jobs = typeof JOBS;

export interface JobRequest {
    name: keyof Jobs;
    input: unknown;
}

export type JobReply = { output: unknown } | { code: FailureCode; message: string };

export function doJob({ name, input }: JobRequest): JobReply {
    try {
        return { output: JOBS[name](input as never) };
    } catch (error) {
        return { code: error instanceof Failure ? error.code : 'other', message: messageOf(error) };
    }
}
