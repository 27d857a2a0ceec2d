import wasm from '@stephen-riley/pcre2-wasm/dist/libpcre2.wasm';
import { messageOf } from '@text-editor/core/failure';
import { DocumentSearch, type SearchRequest } from '@text-editor/core/search/documentSearch';
import { createPcreCompiler } from './pcre2';
import type { WorkerReply, WorkerRequest } from './workerMessages';

const search = new DocumentSearch(createPcreCompiler(wasm));

function replyTo(request: SearchRequest): WorkerReply {
    try {
        return search.answer(request);
    } catch (error) {
        return { kind: 'failed', message: messageOf(error) };
    }
}

onmessage = ({ data: { edit, request } }: MessageEvent<WorkerRequest>) => {
    if (edit) search.edit(edit);
    if (request) postMessage(replyTo(request));
};
