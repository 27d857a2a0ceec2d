import type { DocumentInfo } from '@text-editor/core/documents/documentService';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDrive } from '@/hooks/useDrive';
import { SudoMark } from './SudoMark';

const ONE_LINE = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1.4 } as const;

/** The status bar's first line for a remote file: where a save goes, and whether one is under way. */
export function ServerLine({ document: { origin, fileRef, upload } }: { document: DocumentInfo }): ReactNode {
    const drive = useDrive(fileRef);
    return (
        <View style={styles.line}>
            <Icon name={fileRef.source === 'cloud' ? 'cloud' : 'server'} size={13} tone="supporting" />
            <Text {...ONE_LINE} ellipsizeMode="middle" style={styles.server}>
                {origin ?? drive?.displayName}
            </Text>
            {fileRef.sudo && <SudoMark />}
            <Text {...ONE_LINE} tone="supporting" ellipsizeMode="head" style={styles.path}>
                {fileRef.path}
            </Text>
            {upload === 'saving' && (
                <Text {...ONE_LINE} role="status" tone="accent">
                    Saving…
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingTop: 5,
        paddingBottom: 2,
        paddingHorizontal: 18,
    },
    server: { flexShrink: 1 },
    path: { flex: 1 },
});
