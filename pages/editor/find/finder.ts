import type { Extension } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import type { SearchQuery } from '@text-editor/core/search/searchQuery';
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

/** Belongs in every editor state. Draws matches with the classes `cm-match` and `cm-match-current`. */
export const findExtension: Extension = highlights;

export function createFinder(report: (status: FindStatus) => void): Finder {
    let reported = '';
    const session = new FindSession((status) => {
        const previous = reported;
        reported = JSON.stringify(status);
        if (reported !== previous) report(status);
    });
    return {
        attach: (view) => session.attach(view && Highlighter.of(view)),
        setQuery: (query) => session.setQuery(query),
        next: () => session.press('next'),
        previous: () => session.press('previous'),
        replace: () => session.press('replace'),
        replaceAll: () => session.press('replace-all'),
        settled: () => session.settled(),
    };
}
