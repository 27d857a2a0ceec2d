import type { ChangeDesc, Text } from '@codemirror/state';
import type { SearchRequest } from '@text-editor/core/search/documentSearch';
import { TOO_SLOW } from '@text-editor/core/search/pattern';
import { isSameSearch, type SearchQuery } from '@text-editor/core/search/searchQuery';
import type { TextEdit } from '@text-editor/core/search/textEdits';
import source from '../../regex/worker?worker';
import type { WorkerReply, WorkerRequest } from '../../regex/workerMessages';

const MEGABYTE = 1_000_000;

/** How long one search of a text may run, in milliseconds. */
const timeLimit = (length: number): number => 4000 + (1000 * length) / MEGABYTE;
/** How long an unwanted search gets to end by itself, which saves sending the text to a new worker. */
const patience = (length: number): number => 200 + (20 * length) / MEGABYTE;

let workerUrl: string | undefined;

/** The page's end of the search worker: keeps its copy of the text in step, and ends it when it runs too long. */
export class SearchWorker {
    private worker: Worker | null = null;
    /** The length of the worker's copy, and how much of its start and end the document still shares. */
    private copy = { length: 0, head: 0, tail: 0, stale: true };
    private search: { query: SearchQuery | null; spent: number } = { query: null, spent: 0 };
    private pending: { settle(reply: WorkerReply | null): void; timers: number[] } | null = null;

    get busy(): boolean {
        return this.pending !== null;
    }

    noteChange(changes: ChangeDesc): void {
        const { copy } = this;
        const { length } = changes;
        copy.stale = true;
        changes.iterChangedRanges((from, to) => {
            copy.head = Math.min(copy.head, from);
            copy.tail = Math.min(copy.tail, length - to);
        });
    }

    /** One request at a time. Resolves to null if it was abandoned. */
    ask(doc: Text, request: SearchRequest): Promise<WorkerReply | null> {
        const edit = this.catchUp(doc);
        if (edit || !isSameSearch(this.search.query, request.query)) this.search = { query: request.query, spent: 0 };
        const { search } = this;
        const started = performance.now();
        const allowed = timeLimit(doc.length) - (request.action === 'replace-all' ? 0 : search.spent);
        return new Promise((resolve) => {
            const settle = (reply: WorkerReply | null): void => {
                if (reply?.kind === 'progress' && !reply.complete) search.spent += performance.now() - started;
                else search.spent = 0;
                resolve(reply);
            };
            const timer = window.setTimeout(() => this.stop({ kind: 'failed', message: TOO_SLOW }), allowed);
            this.pending = { settle, timers: [timer] };
            this.start().postMessage({ edit, request } satisfies WorkerRequest);
        });
    }

    /** Says that the answer in the making is no longer wanted. */
    abandon(): void {
        this.pending?.timers.push(window.setTimeout(() => this.stop(), patience(this.copy.length)));
    }

    /** Starts a worker and gives it the text, which takes longer than most searches of it. */
    prepare(doc: Text): void {
        if (!this.worker) this.start().postMessage({ edit: this.catchUp(doc), request: null } satisfies WorkerRequest);
    }

    /** Ends the worker and frees its memory. The next request starts another. */
    stop(reply: WorkerReply | null = null): void {
        if (this.worker) this.worker.onmessage = this.worker.onerror = null;
        this.worker?.terminate();
        this.worker = null;
        this.copy = { length: 0, head: 0, tail: 0, stale: true };
        this.settle(reply);
    }

    private start(): Worker {
        if (this.worker) return this.worker;
        workerUrl ??= URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
        const worker = new Worker(workerUrl);
        worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => this.settle(data);
        worker.onerror = ({ message }) =>
            this.stop({ kind: 'failed', message: `Search failed: ${message || 'it could not start'}.` });
        return (this.worker = worker);
    }

    private settle(reply: WorkerReply | null): void {
        const { pending } = this;
        this.pending = null;
        pending?.timers.forEach((timer) => clearTimeout(timer));
        pending?.settle(reply);
    }

    private catchUp(doc: Text): TextEdit | null {
        const { length, head, tail, stale } = this.copy;
        if (!stale) return null;
        this.copy = { length: doc.length, head: doc.length, tail: doc.length, stale: false };
        return { from: head, to: length - tail, insert: doc.sliceString(head, doc.length - tail) };
    }
}
