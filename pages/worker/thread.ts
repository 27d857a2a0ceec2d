import { doJob, type JobRequest } from '@text-editor/core/worker/jobs';

self.onmessage = ({ data }: MessageEvent<JobRequest>) => self.postMessage(doJob(data));
