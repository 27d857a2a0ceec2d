import type { SearchAnswer, SearchRequest } from '@text-editor/core/search/documentSearch';
import type { TextEdit } from '@text-editor/core/search/textEdits';

/** `edit` brings the worker's copy of the text up to date first. Each `request` gets one reply; with none, it warms up. */
export interface WorkerRequest {
    edit: TextEdit | null;
    request: SearchRequest | null;
}

export type WorkerReply = SearchAnswer | { kind: 'failed'; message: string };
