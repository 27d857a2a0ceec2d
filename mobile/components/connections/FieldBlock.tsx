import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/constants/theme';

/** Fields or lines of text as one row of a `Group`. */
export function FieldBlock({ children }: { children: ReactNode }): ReactNode {
    return <View style={styles.block}>{children}</View>;
}

const styles = StyleSheet.create({ block: { gap: 12, padding: GUTTER, paddingTop: 12 } });
