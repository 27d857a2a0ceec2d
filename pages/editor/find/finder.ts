import type { Extension } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import { isSameSearch, type SearchQuery } from '@text-editor/core/search/searchQuery';
import { FindSession } from './findSession';
import type { FindStatus } from './findStatus';
import { Highlighter, highlights } from './highlights';

export interface Finder {
    /** Follows the focused pane. Call it again whenever that pane, or the document in it, changes. */
    attach(view: EditorView | null): void;
    /** Null when the panel is closed. */
    setQuery(query: SearchQuery | null): void;
    next(): void;
    previous(): void;
    replace(): void;
    replaceAll(): void;
    /** Resolves when no replace is pending, so that a save straight after Replace all includes it. */
    settled(): Promise<void>;
}

const IDLE: FindStatus = { state: 'idle' };

/** Belongs in every editor state. Draws matches with the classes `cm-match` and `cm-match-current`. */
export const findExtension: Extension = highlights;

export function createFinder(report: (status: FindStatus) => void, reportLoss: (cause: string) => void): Finder {
    let query: SearchQuery | null = null;
    let session: FindSession | null = null;
    /** Sessions in views that have lost the focus, until their replaces are done. */
    let ending: Promise<void> = Promise.resolve();
    let reported = JSON.stringify(IDLE);

    function reportChange(status: FindStatus): void {
        const previous = reported;
        reported = JSON.stringify(status);
        if (reported !== previous) report(status);
    }

    return {
        attach(view) {
            const pane = view && Highlighter.of(view);
            if (pane === session?.pane) return;
            ending = Promise.all([ending, session?.end()]).then(() => {});
            session = pane && new FindSession(pane, reportChange, reportLoss);
            if (session) session.setQuery(query);
            else reportChange(IDLE);
        },
        setQuery(next) {
            const isNew = !isSameSearch(next, query);
            query = next;
            session?.setQuery(next);
            // A query can arrive after typing has moved on to the text, where the next key would replace the match.
            if (isNew && !session?.pane.view.hasFocus) session?.press('nearest');
        },
        next: () => session?.press('next'),
        previous: () => session?.press('previous'),
        replace: () => session?.press('replace'),
        replaceAll: () => session?.press('replace-all'),
        settled: async () => void (await Promise.all([ending, session?.settled()])),
    };
}
