import { Failure } from '../failure';
import { createQueue } from '../queue';
import type { JobReply, JobRequest, Jobs } from './jobs';

type Input<Name extends keyof Jobs> = Parameters<Jobs[Name]> extends [infer Value, ...unknown[]] ? Value : null;

export type RunJob = <Name extends keyof Jobs>(name: Name, input: Input<Name>) => Promise<ReturnType<Jobs[Name]>>;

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

/** A runtime's thread. It is sent a request only once it has replied to the last. */
export interface Thread {
    send(request: JobRequest): void;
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
        run(name, input) {
            const session = start();
            return session.run(name, input).finally(() => session.stop());
        },
    };
}

function startSession(startThread: (listener: ThreadListener) => Thread): WorkerSession {
    const turns = createQueue();
    let answer: ((reply: JobReply) => void) | undefined;
    let lastWord: JobReply | undefined;
    let jobs = 0;
    const thread = startThread({
        replied: (reply) => answer?.(reply),
        died: () => end({ code: 'other', message: 'The work was interrupted. Try again.' }),
    });

    function end(reply: JobReply): void {
        if (lastWord) return;
        lastWord = reply;
        thread.end();
        answer?.(reply);
    }

    function ask(request: JobRequest): Promise<JobReply> {
        return new Promise((resolve) => {
            answer = resolve;
            if (lastWord) resolve(lastWord);
            else thread.send(request);
        });
    }

    return {
        async run(name, input) {
            jobs++;
            const reply = await turns.run(() => ask({ name, input })).finally(() => jobs--);
            if ('code' in reply) throw new Failure(reply.code, reply.message);
            return reply.output as never;
        },
        isIdle: () => jobs === 0 && !lastWord,
        stop: () => end({ code: 'cancelled', message: STOPPED }),
    };
}
