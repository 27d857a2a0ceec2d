import wasm from '@stephen-riley/pcre2-wasm/dist/libpcre2.wasm';
import { doJob, type JobReply, type JobRequest } from '@text-editor/core/worker/jobs';
import { createPcreCompiler } from '../regex/pcre2';

const compilePcre = createPcreCompiler(wasm);

/** What a thread does, in a WebView and in Node alike. */
export const replyTo = (request: JobRequest): JobReply => doJob(request, compilePcre);
