import { targetOfEdit } from '@text-editor/core/terminal/locate';
import type { EditRequest } from '@text-editor/core/terminal/terminalService';
import { useEffect } from 'react';
import { attempt } from '@/components/ui/overlays';
import { useServices } from '@/hooks/useServices';
import { queueTargets } from '@/hooks/useTargets';

let listener: ((request: EditRequest) => void) | null = null;
/** Those made while the window reloaded arrive before its screens exist. */
const early: EditRequest[] = [];

export function queueEditRequest(request: EditRequest): void {
    if (listener) listener(request);
    else early.push(request);
}

/** Shows what the shells' `edit` command names, in its order. */
export function useEditRequests(): void {
    const { files } = useServices();
    useEffect(() => {
        let last: Promise<unknown> = Promise.resolve();
        listener = (request) => {
            last = last.then(() => attempt(async () => queueTargets([await targetOfEdit(files, request)])));
        };
        early.splice(0).forEach(listener);
        return () => void (listener = null);
    }, [files]);
}
