import { useNavigation } from '@react-navigation/native';
import type { Repository } from '@text-editor/core/git/gitEngine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CompareFrame } from '@/components/compare/CompareFrame';
import { ComparisonView } from '@/components/compare/ComparisonView';
import type { Texts } from '@/components/compare/useComparison';
import { Button } from '@/components/ui/Button';
import { attempt } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { useOpenFile } from '@/hooks/useOpenFile';
import { useServices } from '@/hooks/useServices';
import type { GitChange } from '@/navigation/routes';
import { resolve } from './gitFlows';
import { locationIn, useRepository } from './gitState';

const SIDES = [
    { side: 'ours', plain: 'Last commit', inConflict: 'Ours: your commits' },
    { side: 'theirs', plain: 'Saved file', inConflict: 'Theirs: the remote’s' },
] as const;

/** A file's diff in Compare, with the ways to resolve it if it is a conflict. */
export function ChangeComparison({ repositoryId, path, change }: GitChange): ReactNode {
    const { git, documents } = useServices();
    const navigation = useNavigation();
    const openFile = useOpenFile();
    const repository = useRepository(repositoryId);
    const conflicted = change === 'conflicted';
    if (!repository) return null;

    async function load(): Promise<Texts> {
        const pair = await git.diff(repositoryId, path);
        if (pair === 'binary') throw new Error('This is not a text file.');
        return pair;
    }

    async function keep(repository: Repository, side: 'ours' | 'theirs'): Promise<void> {
        if (await attempt(() => resolve({ git, documents, repository }, path, side))) navigation.goBack();
    }

    return (
        <CompareFrame
            subtitle={conflicted ? `Conflict in ${path}` : path}
            trailing={
                change !== 'deleted' && (
                    <Button label="Edit" variant="text" onPress={() => void openFile(locationIn(repository, path))} />
                )
            }
            sides={SIDES.map(({ side, plain, inConflict }) => (
                <View key={side} style={styles.side}>
                    <Text variant="label" tone="supporting" centered numberOfLines={1}>
                        {conflicted ? inConflict : plain}
                    </Text>
                    {conflicted && <Button label={`Use ${side}`} onPress={() => void keep(repository, side)} />}
                </View>
            ))}
        >
            <ComparisonView load={load} />
        </CompareFrame>
    );
}

const styles = StyleSheet.create({ side: { flex: 1, gap: 6 } });
