import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch, type SwitchProps } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';

/** A switch with its label, for a dialog. */
export function SwitchLine(props: SwitchProps): ReactNode {
    return (
        <View style={styles.line}>
            <Text variant="small" aria-hidden style={styles.label}>
                {props.label}
            </Text>
            <Switch {...props} />
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    label: { flex: 1 },
});
