import { FONT_SIZES } from '@text-editor/core/settings/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

interface Props {
    size: number;
    onChange: (size: number) => void;
}

export function FontSizeRow({ size, onChange }: Props): ReactNode {
    return (
        <Row label="Font size">
            <View style={styles.stepper}>
                <IconButton
                    icon="minus"
                    label="Smaller font"
                    variant="tonal"
                    disabled={size <= FONT_SIZES.min}
                    onPress={() => onChange(size - 1)}
                />
                <Text centered aria-live="polite" style={styles.size}>
                    {size}
                </Text>
                <IconButton
                    icon="add"
                    label="Larger font"
                    variant="tonal"
                    disabled={size >= FONT_SIZES.max}
                    onPress={() => onChange(size + 1)}
                />
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -3 },
    size: { minWidth: 36, fontVariant: ['tabular-nums'] },
});
