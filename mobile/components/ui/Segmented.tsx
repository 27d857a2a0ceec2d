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
    /** Shares out the whole width, to switch between the parts of a screen. */
    stretched?: boolean;
}

/** A choice among a few short values, all on show. */
export function Segmented<T>({ label, options, value, onChange, labelOf = String, stretched }: Props<T>): ReactNode {
    const { colors } = useTheme();
    return (
        <View role="radiogroup" aria-label={label} style={styles.options}>
            <View style={[styles.track, { backgroundColor: stretched ? colors.control : colors.sheet }]} />
            {options.map((option) => {
                const chosen = option === value;
                return (
                    <Touchable
                        key={labelOf(option)}
                        role="radio"
                        aria-checked={chosen}
                        onPress={() => onChange(option)}
                        style={stretched && styles.share}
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
    share: { flex: 1 },
    segment: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: 16 },
});
