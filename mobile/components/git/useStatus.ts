import { useFocusEffect } from '@react-navigation/native';
import { messageOf } from '@text-editor/core/failure';
import type { FileChange, GitStatus } from '@text-editor/core/git/gitEngine';
import { useCallback, useRef, useState } from 'react';
import { attempt } from '@/components/ui/overlays';
import { useServices } from '@/hooks/useServices';
import { onReturn } from '@/platform/onReturn';

interface Reading {
    status?: GitStatus;
    error?: string;
}

interface LiveStatus extends Reading {
    reload(): Promise<void>;
    stage(paths: string[], staged: boolean): void;
}

/** A repository's status, read again on every return to the screen or the app. */
export function useStatus(id: string): LiveStatus {
    const { git } = useServices();
    const [reading, setReading] = useState<Reading>({});
    const latest = useRef(0);

    const reload = useCallback(async () => {
        const turn = ++latest.current;
        const read = await git.status(id).then(
            (status) => ({ status }),
            (error: unknown) => ({ error: messageOf(error) }),
        );
        if (turn === latest.current) setReading(read);
    }, [git, id]);

    useFocusEffect(
        useCallback(() => {
            void reload();
            return onReturn(() => void reload());
        }, [reload]),
    );

    /** Ticks at once, since reading a large work tree takes a while. A conflict may still be refused. */
    function stage(paths: string[], staged: boolean): void {
        const chosen = new Set(paths);
        const tick = (file: FileChange): FileChange =>
            chosen.has(file.path) && file.change !== 'conflicted' ? { ...file, staged: staged ? 'yes' : 'no' } : file;
        const turn = ++latest.current;
        setReading(({ status }) => ({ status: status && { ...status, changes: status.changes.map(tick) } }));
        void attempt(() => git.stage(id, paths, staged)).then(() => void (turn === latest.current && reload()));
    }

    return { ...reading, reload, stage };
}
