import { useNavigation } from '@react-navigation/native';
import { addressLabel, isSshUrl, parseSshUrl } from '@text-editor/core/connections/address';
import type { Target } from '@text-editor/core/targets/target';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { ask, attempt } from '@/components/ui/overlays';
import { useOpenFile } from './useOpenFile';
import { useOpenTerminal } from './useOpenTerminal';
import { useServices } from './useServices';

const useWaitingTargets = create<{ targets: Target[] }>(() => ({ targets: [] }));

/** Targets can arrive before the screens exist, so they wait here. */
export function queueTargets(targets: Target[]): void {
    useWaitingTargets.setState((waiting) => ({ targets: [...waiting.targets, ...targets] }));
}

/** Queues the link that started the app, and each later one until the result is called. */
function followLinks(): () => void {
    async function queueLink(link: string | Promise<string | null>): Promise<void> {
        const url = await link;
        if (url && isSshUrl(url)) queueTargets([{ kind: 'terminal', server: parseSshUrl(url), unconfirmed: true }]);
    }
    void attempt(() => queueLink(Linking.getInitialURL()));
    const subscription = Linking.addEventListener('url', ({ url }) => void attempt(() => queueLink(url)));
    return () => subscription.remove();
}

/** Shows each waiting target in turn. */
export function useTargets(): void {
    const navigation = useNavigation();
    const openFile = useOpenFile();
    const openTerminal = useOpenTerminal();
    const { connections } = useServices();
    const next = useWaitingTargets(({ targets }) => targets[0]);

    async function connect({ server, unconfirmed }: Extract<Target, { kind: 'terminal' }>): Promise<void> {
        const message = `A link asks to open a terminal as ${addressLabel(server)}.`;
        if (unconfirmed && !(await ask({ title: 'Connect to this server?', message, actions: ['Connect'] }))) return;
        await openTerminal((await connections.forAddress(server)).id);
    }

    const show = useEffectEvent(async (target: Target) => {
        switch (target.kind) {
            case 'file':
                await openFile(target.file, { goTo: target.cursor, create: true });
                break;
            case 'folder':
                navigation.navigate('Tabs', { screen: 'Files', params: { folder: target.folder } }, { pop: true });
                break;
            case 'terminal':
                await attempt(() => connect(target));
        }
        useWaitingTargets.setState(({ targets }) => ({ targets: targets.slice(1) }));
    });
    useEffect(() => followLinks(), []);
    useEffect(() => {
        if (next) void show(next);
    }, [next]);
}
