import type { FileLocation } from '@text-editor/core/sources/fileRef';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segmented } from '@/components/ui/Segmented';
import { GUTTER } from '@/constants/theme';
import { useShowFiles } from '@/hooks/useShowFiles';

const SOURCES = ['Local', 'Connections'] as const;

export function SourceSwitcher({ shown, home }: { shown: (typeof SOURCES)[number]; home: FileLocation }): ReactNode {
    const showFiles = useShowFiles();
    return (
        <View style={styles.bar}>
            <Segmented
                stretched
                label="Source"
                options={SOURCES}
                value={shown}
                onChange={(source) => showFiles(source === 'Local' ? { folder: home } : { connections: true })}
            />
        </View>
    );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: GUTTER, paddingBottom: 6 } });
