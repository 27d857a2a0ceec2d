import wasm from '@stephen-riley/pcre2-wasm/dist/libpcre2.wasm';
import { messageOf } from '@text-editor/core/failure';
import { DocumentSearch } from '@text-editor/core/search/documentSearch';
import { createPcreCompiler } from './pcre2';
import type { WorkerReply, WorkerRequest } from './workerMessages';

const search = new DocumentSearch(createPcreCompiler(wasm));

function replyTo({ edit, request }: WorkerRequest): WorkerReply {
    if (edit) search.edit(edit);
    try {
        return search.answer(request);
    } catch (error) {
        return { kind: 'failed', message: messageOf(error) };
    }
}

onmessage = ({ data }: MessageEvent<WorkerRequest>) => postMessage(replyTo(data));
