import { parentPort, workerData } from 'node:worker_threads';
import { doJob, type JobRequest } from '@text-editor/core/worker/jobs';

parentPort?.postMessage(doJob(workerData as JobRequest));
