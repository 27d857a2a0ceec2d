import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<T> {
    label: string;
    options: readonly T[];
    value: T;
    onChange: (value: T) => void;
    labelOf?: (option: T) => string;
}

/** A choice among a few short values, all on show. */
export function Segmented<T>({ label, options, value, onChange, labelOf = String }: Props<T>): ReactNode {
    const { colors } = useTheme();
    return (
        <View role="radiogroup" aria-label={label} style={styles.options}>
            <View style={[styles.track, { backgroundColor: colors.sheet }]} />
            {options.map((option) => {
                const chosen = option === value;
                return (
                    <Touchable
                        key={labelOf(option)}
                        role="radio"
                        aria-checked={chosen}
                        onPress={() => onChange(option)}
                    >
                        <View style={[styles.segment, chosen && { backgroundColor: colors.accent }]}>
                            <Text
                                variant="label"
                                tone={chosen ? 'onAccent' : 'text'}
                                centered
                                maxFontSizeMultiplier={1.4}
                            >
                                {labelOf(option)}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    options: { flexDirection: 'row', paddingHorizontal: 2 },
    track: { position: 'absolute', top: 4, bottom: 4, left: 0, right: 0, borderRadius: 18 },
    segment: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: 16 },
});
