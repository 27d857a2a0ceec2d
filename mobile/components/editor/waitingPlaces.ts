import { focusedTabId } from '@text-editor/core/documents/documentService';
import type { Cursor } from '@text-editor/core/text/textFormat';
import { useWorkspace } from '@/hooks/useWorkspace';

/** By tab, the place that was asked for in a file that then opened behind another. */
export const waitingPlaces = new Map<string, Cursor>();

/** Goes to a tab's waiting place when it first comes to the front. Returns how to stop. */
export function followWaitingPlaces(goTo: (cursor: Cursor) => void): () => void {
    return useWorkspace.subscribe(({ workspace }) => {
        for (const [id, cursor] of waitingPlaces) {
            if (id !== focusedTabId(workspace)) continue;
            waitingPlaces.delete(id);
            goTo(cursor);
        }
    });
}
