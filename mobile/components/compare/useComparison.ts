import { messageOf } from '@text-editor/core/failure';
import type { CompareStatus, FromCompare, Side, ToCompare } from '@text-editor/pages/compare/messages';
import { type RefObject, useEffect, useRef, useState } from 'react';
import type { PageHandle } from '@/components/page/pageViewProps';
import { useAppearance } from '@/hooks/useTheme';

/** A WebView takes each message as one script, so a large text goes in pieces. */
const PIECE_LENGTH = 1 << 20;

export type Texts = Record<Side, string>;

interface Comparison {
    /** Null while the comparison is under way. */
    status: CompareStatus | null;
    failure: string | null;
    receive(message: FromCompare): void;
    step(by: 1 | -1): void;
    /** Forgets the failure, so that the page starts again. */
    retry(): void;
}

/** Feeds the compare page, again whenever it restarts. */
export function useComparison(page: RefObject<PageHandle<ToCompare> | null>, load: () => Promise<Texts>): Comparison {
    const appearance = useAppearance();
    const [status, setStatus] = useState<CompareStatus | null>(null);
    const [failure, setFailure] = useState<string | null>(null);
    const pageLife = useRef(0);

    useEffect(() => page.current?.post({ type: 'appearance', appearance }), [page, appearance]);

    async function feed(): Promise<void> {
        const life = ++pageLife.current;
        setStatus(null);
        page.current?.post({ type: 'appearance', appearance });
        const { left, right } = await load();
        if (life !== pageLife.current) return;
        postText('left', left);
        postText('right', right);
        page.current?.post({ type: 'compare' });
    }

    function postText(side: Side, text: string): void {
        for (let from = 0; from < text.length; from += PIECE_LENGTH) {
            page.current?.post({ type: 'piece', side, text: text.slice(from, from + PIECE_LENGTH) });
        }
    }

    function receive(message: FromCompare): void {
        if (message.type === 'ready') feed().catch((error) => setFailure(messageOf(error)));
        else if (message.type === 'status') setStatus(message.status);
        else setFailure(message.cause);
    }

    function retry(): void {
        setStatus(null);
        setFailure(null);
    }

    return { status, failure, receive, retry, step: (by) => page.current?.post({ type: 'step', by }) };
}
