import type { JobReply } from '@text-editor/core/worker/jobs';

export type FromWorkerPage = { type: 'ready' } | { type: 'done'; reply: JobReply };
