import type { JobReply, JobRequest } from '@text-editor/core/worker/jobs';

/** Only JSON crosses to a WebView, so a job's `bytes` go ahead of it in pieces, each short enough to send at once. */
export interface Piece {
    type: 'piece';
    base64: string;
}

export type ToWorkerPage = Piece | { type: 'job'; request: JobRequest };

export type FromWorkerPage = Piece | { type: 'ready' } | { type: 'done'; reply: JobReply } | { type: 'died' };
