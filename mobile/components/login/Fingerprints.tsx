import type { HostKey } from '@text-editor/core/ssh/loginService';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface Props {
    label?: string;
    keys: HostKey[];
}

export function Fingerprints({ label, keys }: Props): ReactNode {
    return keys.map(({ type, fingerprint }) => (
        <View key={fingerprint} style={styles.key}>
            <Text variant="label" tone="supporting">
                {label ? `${label} (${type})` : type}
            </Text>
            <Text variant="code" selectable>
                {fingerprint}
            </Text>
        </View>
    ));
}

const styles = StyleSheet.create({ key: { gap: 2 } });
