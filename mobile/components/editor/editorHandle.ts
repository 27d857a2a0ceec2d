import type { SearchQuery } from '@text-editor/core/search/searchQuery';
import type { Cursor } from '@text-editor/core/text/textFormat';
import type { EditorCommand } from '@text-editor/pages/editor/commands';

/** Drives the focused pane of the editor page. Calls made before the page or the text has loaded wait for it. */
export interface EditorHandle {
    run(command: EditorCommand): void;
    /** Types the text as the keyboard would, so a bracket gets its partner. */
    insert(text: string): void;
    goTo(cursor: Cursor): void;
    /** Highlights and counts matches until called with null. */
    find(query: SearchQuery | null): void;
    selectedText(): Promise<string>;
    focus(): void;
    /** Puts the keyboard away. */
    blur(): void;
    /** Resolves once the document service has every edit made so far. Await it before saving or closing. */
    settle(): Promise<void>;
}
