import wasm from '@stephen-riley/pcre2-wasm/dist/libpcre2.wasm';
import { messageOf } from '@text-editor/core/failure';
import { DocumentSearch, type SearchRequest } from '@text-editor/core/search/documentSearch';
import { createPcreCompiler } from './pcre2';
import type { WorkerReply, WorkerRequest } from './workerMessages';

const compilePcre = createPcreCompiler(wasm);
const search = new DocumentSearch(compilePcre);

/** Searches a sample while the user has yet to type, since code that is not compiled takes several times as long. */
function warmUp(): void {
    const sample = new DocumentSearch(compilePcre);
    const start = { from: 0, to: 0 };
    sample.edit({ ...start, insert: 'a line of sample text, which has a few words\n'.repeat(10_000) });
    for (const pattern of ['line', 'words']) {
        for (const wholeWord of [false, true]) {
            const query = { pattern, regex: false, caseSensitive: true, wholeWord };
            sample.answer({ query, selection: start, visible: [start], action: 'nearest' });
        }
    }
}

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
    else warmUp();
};
