import type { Extension } from '@codemirror/state';
import { Decoration, type EditorView } from '@codemirror/view';
import { messageOf } from '@text-editor/core/failure';
import type { SearchQuery } from '@text-editor/core/search/searchQuery';
import type { FindStatus } from './findStatus';
import { currentMark, highlights, matchMark, showHighlights } from './highlights';

export interface Finder {
    /** Follows the focused pane. Call it again whenever that pane, or the document in it, changes. */
    attach(view: EditorView | null): void;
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
    let view: EditorView | null = null;
    let query: SearchQuery | null = null;

    function search(): { from: number; to: number }[] {
        if (!view || !query?.pattern) return [];
        const source = query.regex ? query.pattern : query.pattern.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
        const regExp = new RegExp(query.wholeWord ? `\\b(?:${source})\\b` : source, query.caseSensitive ? 'gm' : 'gim');
        return [...view.state.doc.toString().matchAll(regExp)].map((m) => ({
            from: m.index,
            to: m.index + m[0].length,
        }));
    }

    function run(action?: (view: EditorView, matches: { from: number; to: number }[]) => void): void {
        if (!view) return report({ state: 'idle' });
        try {
            action?.(view, search());
            const matches = search();
            const { from, to } = view.state.selection.main;
            const current = matches.findIndex((match) => match.from === from && match.to === to);
            const marks = matches.flatMap((match, index) =>
                match.to > match.from ? (index === current ? currentMark : matchMark).range(match.from, match.to) : [],
            );
            view.dispatch({ effects: showHighlights.of(Decoration.set(marks)) });
            report(
                query?.pattern
                    ? { state: 'found', count: matches.length, current: current + 1 || null }
                    : { state: 'idle' },
            );
        } catch (error) {
            report({ state: 'failed', message: messageOf(error) });
        }
    }

    const select = (view: EditorView, match?: { from: number; to: number }): void =>
        match && view.dispatch({ selection: { anchor: match.from, head: match.to }, scrollIntoView: true });
    const insert = (): string => query?.replacement ?? '';

    return {
        attach(next) {
            view = next;
            if (query) queueMicrotask(run);
        },
        setQuery(next) {
            query = next;
            run();
        },
        next: () => run((view, all) => select(view, all.find((m) => m.from >= view.state.selection.main.to) ?? all[0])),
        previous: () =>
            run((view, all) => select(view, all.findLast((m) => m.to <= view.state.selection.main.from) ?? all.at(-1))),
        replace: () =>
            run((view, all) => {
                const match = all.find((m) => m.from >= view.state.selection.main.from) ?? all[0];
                if (match) view.dispatch({ changes: { ...match, insert: insert() } });
            }),
        replaceAll: () => run((view, all) => view.dispatch({ changes: all.map((m) => ({ ...m, insert: insert() })) })),
        settled: async () => {},
    };
}
