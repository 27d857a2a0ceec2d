import { pause } from '@text-editor/core/async/timer';
import type { JobRequest } from '@text-editor/core/worker/jobs';
import { createWorker } from '@text-editor/core/worker/worker';
import type { FromWorkerPage, ToWorkerPage } from '@text-editor/pages/worker/messages';
import { putTogether, takeApart } from '@text-editor/pages/worker/pieces';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { create } from 'zustand';

type Post = (message: ToWorkerPage) => void;

export interface PageThread {
    id: number;
    receive(message: FromWorkerPage, post: Post): void;
}

/** The threads that are running. `WorkerPages` mounts a hidden page for each, and a thread ends with its page. */
export const usePageThreads = create<{ threads: PageThread[] }>(() => ({ threads: [] }));

let lastId = 0;

export const pageWorker = createWorker((listener) => {
    const received: Uint8Array[] = [];
    let post: Post | undefined;
    let early: JobRequest | undefined;

    function receive(message: FromWorkerPage, postToPage: Post): void {
        if (message.type === 'piece') return void received.push(toByteArray(message.base64));
        if (message.type === 'done') {
            const { reply } = message;
            return listener.replied(
                'code' in reply ? reply : { output: putTogether(reply.output, received.splice(0)) },
            );
        }
        // A page that is ready twice died and was loaded again. The job may be what killed it.
        if (message.type === 'died' || post) return listener.died();
        post = postToPage;
        if (early) void postJob(early, post);
    }

    const thread = { id: ++lastId, receive };
    usePageThreads.setState(({ threads }) => ({ threads: [...threads, thread] }));
    return {
        send: (request) => void (post ? postJob(request, post) : (early = request)),
        end: () => usePageThreads.setState(({ threads }) => ({ threads: threads.filter((each) => each !== thread) })),
    };
});

async function postJob({ name, input }: JobRequest, post: Post): Promise<void> {
    const { rest, pieces } = takeApart(input);
    for (const [index, piece] of pieces.entries()) {
        // The screens get a turn between pieces.
        if (index > 0) await pause();
        post({ type: 'piece', base64: fromByteArray(piece) });
    }
    post({ type: 'job', request: { name, input: rest } });
}
