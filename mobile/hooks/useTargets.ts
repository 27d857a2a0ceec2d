import { useNavigation } from '@react-navigation/native';
import type { Target } from '@text-editor/core/targets/target';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { useOpenFile } from './useOpenFile';

const useWaitingTargets = create<{ targets: Target[] }>(() => ({ targets: [] }));

/** Targets can arrive before the screens exist, so they wait here. */
export function queueTargets(targets: Target[]): void {
    useWaitingTargets.setState((waiting) => ({ targets: [...waiting.targets, ...targets] }));
}

/** Shows each waiting target in turn. */
export function useTargets(): void {
    const navigation = useNavigation();
    const openFile = useOpenFile();
    const next = useWaitingTargets(({ targets }) => targets[0]);

    const show = useEffectEvent(async (target: Target) => {
        switch (target.kind) {
            case 'file':
                await openFile(target.file, { goTo: target.cursor, create: true });
                break;
            case 'folder':
                navigation.navigate('Tabs', { screen: 'Files', params: { folder: target.folder } }, { pop: true });
        }
        useWaitingTargets.setState(({ targets }) => ({ targets: targets.slice(1) }));
    });
    useEffect(() => {
        if (next) void show(next);
    }, [next]);
}
