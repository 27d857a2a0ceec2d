import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { FileHits, GrepHit, Skipped } from '@text-editor/core/grep/grepService';
import type { FileLocation, FileRef } from '@text-editor/core/sources/fileRef';
import { type ReactElement, type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListCell } from '@/components/ui/ListCell';
import { Text } from '@/components/ui/Text';
import { GUTTER, TOUCH_TARGET } from '@/constants/theme';
import { useOpenFile } from '@/hooks/useOpenFile';
import { changeResults, type Results, useGrep } from './grepState';
import { pathFrom } from './grepWords';
import { FileHeading, HitRow, SkippedHeading, SkippedRow } from './resultRows';
import { useFolderOnShow } from './useShowGrep';

type Row =
    | ({ kind: 'file' } & FileHits)
    | { kind: 'hit'; fileRef: FileRef; hit: GrepHit }
    | { kind: 'heading' }
    | ({ kind: 'skipped' } & Skipped);

function rowsOf(files: FileHits[] = [], skipped: Skipped[]): Row[] {
    const rows = files.flatMap(({ fileRef, hits }): Row[] => [
        { kind: 'file', fileRef, hits },
        ...hits.map((hit): Row => ({ kind: 'hit', fileRef, hit })),
    ]);
    if (skipped.length === 0) return rows;
    return [...rows, { kind: 'heading' }, ...skipped.map((each): Row => ({ kind: 'skipped', ...each }))];
}

interface Props {
    root: FileLocation;
    summary: string;
    /** Absent for a report, which lists only what was left alone. */
    results?: Results;
    skipped: Skipped[];
}

export function ResultList({ root, summary, results, skipped }: Props): ReactNode {
    const openFile = useOpenFile();
    const list = useRef<FlashListRef<Row>>(null);
    const [topRow] = useState(results?.topRow);
    const files = results?.files;
    const rows = useMemo(() => rowsOf(files, skipped), [files, skipped]);
    const change = (changes: Partial<Results>): void => results && changeResults(results.searchId, () => changes);
    const searchId = results?.searchId;

    // These stay the same while results come in, so that the rows on show are not drawn again.
    const toggle = useCallback(
        (fileId: string): void => {
            if (!searchId || useGrep.getState().writing) return;
            changeResults(searchId, (known) => {
                const deselected = new Set(known.deselected);
                if (!deselected.delete(fileId)) deselected.add(fileId);
                return { deselected };
            });
        },
        [searchId],
    );

    const open = useCallback(
        async (file: FileRef, { line, col }: GrepHit): Promise<void> => {
            // The second tap of a double one on Replace lands here.
            if (!searchId || useGrep.getState().writing) return;
            changeResults(searchId, () => ({ topRow: list.current?.getFirstVisibleIndex() }));
            if (await openFile(file, { goTo: { line, col } })) useFolderOnShow.setState({ folder: root });
        },
        [openFile, root, searchId],
    );

    function renderRow(row: Row): ReactElement {
        if (row.kind === 'heading') return <SkippedHeading title={results ? 'Skipped' : 'Left alone'} />;
        if (row.kind === 'skipped') return <SkippedRow path={pathFrom(root.path, row.path)} reason={row.reason} />;
        const { fileRef } = row;
        const path = pathFrom(root.path, fileRef.path);
        if (row.kind === 'hit') return <HitRow path={path} file={fileRef} hit={row.hit} onOpen={open} />;
        const selected = !results?.deselected.has(fileRef.id);
        return (
            <FileHeading
                path={path}
                count={row.hits.length}
                selected={selected}
                fileId={fileRef.id}
                onToggle={toggle}
            />
        );
    }

    const allSelected = results?.deselected.size === 0;
    return (
        <View style={styles.area}>
            <View style={styles.summary}>
                <Text role="status" variant="small" tone={results ? 'supporting' : 'text'} style={styles.words}>
                    {summary}
                </Text>
                {results && skipped.length > 0 && (
                    <Button
                        label={`${skipped.length.toLocaleString()} skipped`}
                        variant="text"
                        onPress={() => void list.current?.scrollToIndex({ index: rows.length - skipped.length - 1 })}
                    />
                )}
                {files && files.length > 1 && (
                    <Button
                        label={allSelected ? 'None' : 'All'}
                        aria-label={allSelected ? 'Select none' : 'Select all'}
                        variant="text"
                        onPress={() =>
                            change({ deselected: new Set(allSelected ? files.map(({ fileRef }) => fileRef.id) : []) })
                        }
                    />
                )}
            </View>
            <FlashList
                ref={list}
                data={rows}
                initialScrollIndex={topRow}
                getItemType={({ kind }) => kind}
                renderItem={({ item }) => renderRow(item)}
                CellRendererComponent={ListCell}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                // A skipped file that arrives first would be followed down as the matches come in above it.
                maintainVisibleContentPosition={{ disabled: true }}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1, overflow: 'hidden' },
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: TOUCH_TARGET,
        paddingLeft: GUTTER,
        paddingRight: 4,
    },
    words: { flex: 1, paddingVertical: 4, paddingRight: 8 },
});
