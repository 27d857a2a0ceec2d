import { messageOf } from '@text-editor/core/failure';
import type { Rendering } from '@text-editor/core/preview/previewService';
import { useEffect, useState } from 'react';
import { useEditorStatus } from '@/hooks/useEditorStatus';
import { useServices } from '@/hooks/useServices';
import { useWorkspace } from '@/hooks/useWorkspace';
import { onReturn } from '@/platform/onReturn';

const PAUSE_MS = 500;

export type Outcome = Rendering | { failure: string };

/**
 * A tab's page, made again when editing pauses in any tab, since that may be its style sheet. A change of `reloads`
 * reads its files again and restarts it.
 */
export function useRendering(id: string, active: boolean, reloads: number): Outcome | null {
    const { preview } = useServices();
    const [outcome, setOutcome] = useState<Outcome | null>(null);

    useEffect(() => {
        if (!active) return;
        let timer: ReturnType<typeof setTimeout> | undefined;
        let stopped = false;
        let shown: Rendering | undefined;

        async function render(fresh: boolean): Promise<void> {
            try {
                const next = await preview.render(id, fresh);
                // With the same secret the page is left running.
                shown = next.html === shown?.html ? { ...shown, missing: next.missing } : next;
                if (!stopped) setOutcome(shown);
            } catch (error) {
                if (!stopped) setOutcome({ failure: messageOf(error) });
            }
        }
        function renderSoon(): void {
            clearTimeout(timer);
            timer = setTimeout(() => void render(false), PAUSE_MS);
        }

        void render(true);
        const stops = [
            useEditorStatus.subscribe((now, before) => now.edits !== before.edits && renderSoon()),
            useWorkspace.subscribe(renderSoon),
            onReturn(() => void render(true)),
        ];
        return () => {
            stopped = true;
            clearTimeout(timer);
            for (const stop of stops) stop();
        };
    }, [preview, id, active, reloads]);

    return outcome;
}
