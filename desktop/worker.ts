import { parentPort } from 'node:worker_threads';
import type { JobRequest } from '@text-editor/core/worker/jobs';
import { replyTo } from '@text-editor/pages/worker/replyTo';

parentPort?.on('message', (request: JobRequest) => parentPort?.postMessage(replyTo(request)));
