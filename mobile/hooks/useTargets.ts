import { addressLabel, isServerUrl, parseServerUrl } from '@text-editor/core/connections/address';
import { sourceOf } from '@text-editor/core/connections/protocols';
import { isFailure } from '@text-editor/core/failure';
import type { FileLocation } from '@text-editor/core/sources/fileRef';
import type { Target } from '@text-editor/core/targets/target';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { ask, attempt } from '@/components/ui/overlays';
import { useOpenFile } from './useOpenFile';
import { useOpenTerminal } from './useOpenTerminal';
import { useServices } from './useServices';
import { useShowFiles } from './useShowFiles';

const useWaitingTargets = create<{ targets: Target[] }>(() => ({ targets: [] }));

/** Targets can arrive before the screens exist, so they wait here. */
export function queueTargets(targets: Target[]): void {
    useWaitingTargets.setState((waiting) => ({ targets: [...waiting.targets, ...targets] }));
}

/** Queues the link that started the app, and each later one until the result is called. */
function followLinks(): () => void {
    async function queueLink(link: string | Promise<string | null>): Promise<void> {
        const url = await link;
        if (url && isServerUrl(url)) queueTargets([{ kind: 'server', ...parseServerUrl(url), unconfirmed: true }]);
    }
    void attempt(() => queueLink(Linking.getInitialURL()));
    const subscription = Linking.addEventListener('url', ({ url }) => void attempt(() => queueLink(url)));
    return () => subscription.remove();
}

/** Shows each waiting target in turn. */
export function useTargets(): void {
    const showFiles = useShowFiles();
    const openFile = useOpenFile();
    const openTerminal = useOpenTerminal();
    const { connections, files } = useServices();
    const next = useWaitingTargets(({ targets }) => targets[0]);

    /** What is missing or out of sight counts as a file, which the editor can create, or open with sudo. */
    async function isFolder(location: FileLocation): Promise<boolean> {
        try {
            return (await files.stat(location))?.kind === 'folder';
        } catch (error) {
            if (!isFailure(error, 'permission-denied')) throw error;
            return false;
        }
    }

    async function connect({ type, server, path, unconfirmed }: Extract<Target, { kind: 'server' }>): Promise<void> {
        const wanted = type === 'SSH' ? 'a terminal' : (path ?? 'the files');
        const message = `A link asks to log in as ${addressLabel({ ...server, type })} and open ${wanted}.`;
        if (unconfirmed && !(await ask({ title: 'Connect to this server?', message, actions: ['Connect'] }))) return;
        const { id } = await connections.forAddress(server, type, path);
        if (type === 'SSH') return openTerminal(id);
        if (path === undefined) return showFiles({ startOf: id });
        const location = { source: sourceOf({ type }), connectionId: id, path };
        if (await isFolder(location)) showFiles({ folder: location });
        else await openFile(location, { create: true });
    }

    const show = useEffectEvent(async (target: Target) => {
        switch (target.kind) {
            case 'file':
                await openFile(target.file, { goTo: target.cursor, create: true });
                break;
            case 'folder':
                showFiles({ folder: target.folder });
                break;
            case 'server':
                await attempt(() => connect(target));
        }
        useWaitingTargets.setState(({ targets }) => ({ targets: targets.slice(1) }));
    });
    useEffect(() => followLinks(), []);
    useEffect(() => {
        if (next) void show(next);
    }, [next]);
}
