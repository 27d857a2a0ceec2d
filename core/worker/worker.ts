import { createQueue } from '../async/queue';
import { Failure } from '../failure';
import type { JobReply, JobRequest, Jobs } from './jobs';

type Input<Name extends keyof Jobs> = Parameters<Jobs[Name]> extends [infer Value, ...unknown[]] ? Value : null;

/** `given` are buffers of the input that the caller is done with. They may be moved, which leaves them empty here. */
export type RunJob = <Name extends keyof Jobs>(
    name: Name,
    input: Input<Name>,
    given?: ArrayBuffer[],
) => Promise<ReturnType<Jobs[Name]>>;

/** One thread for many jobs, which it does in turn. */
export interface WorkerSession {
    run: RunJob;
    /** It has no job, and can take one. */
    isIdle(): boolean;
    /** Ends the thread, even in the middle of a job. That job and all later ones reject with `cancelled`. */
    stop(): void;
}

/** Does heavy work off the app's thread. */
export interface Worker {
    /** Gives the job a thread of its own that ends with it, so no job waits for another and no secret lingers. */
    run: RunJob;
    start(): WorkerSession;
}

/** A runtime's thread. */
export interface Thread {
    /** Whether requests can wait in the thread itself. If not, it is sent one only once it has replied to the last. */
    queues?: boolean;
    send(request: JobRequest, given?: ArrayBuffer[]): void;
    end(): void;
}

export interface ThreadListener {
    replied(reply: JobReply): void;
    died(): void;
}

export const STOPPED = 'The work was stopped.';

export function createWorker(startThread: (listener: ThreadListener) => Thread): Worker {
    const start = (): WorkerSession => startSession(startThread);
    return {
        start,
        run(...job) {
            const session = start();
            return session.run(...job).finally(() => session.stop());
        },
    };
}

function startSession(startThread: (listener: ThreadListener) => Thread): WorkerSession {
    const turns = createQueue();
    const answers: ((reply: JobReply) => void)[] = [];
    let lastWord: JobReply | undefined;
    let jobs = 0;
    const thread = startThread({
        replied: (reply) => answers.shift()?.(reply),
        died: () => end({ code: 'other', message: 'The work was interrupted. Try again.' }),
    });

    function end(reply: JobReply): void {
        if (lastWord) return;
        lastWord = reply;
        thread.end();
        for (const answer of answers.splice(0)) answer(reply);
    }

    function ask(request: JobRequest, given?: ArrayBuffer[]): Promise<JobReply> {
        return new Promise((resolve) => {
            if (lastWord) return resolve(lastWord);
            answers.push(resolve);
            thread.send(request, given);
        });
    }

    return {
        async run(name, input, given) {
            jobs++;
            const send = (): Promise<JobReply> => ask({ name, input }, given);
            const reply = await (thread.queues ? send() : turns.run(send)).finally(() => jobs--);
            if ('code' in reply) throw new Failure(reply.code, reply.message);
            return reply.output as never;
        },
        isIdle: () => jobs === 0 && !lastWord,
        stop: () => end({ code: 'cancelled', message: STOPPED }),
    };
}
