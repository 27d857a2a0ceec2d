import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { keepFocus } from './keepFocus';
import { Key } from './Key';

interface Props {
    label: string;
    /** Runs of keys in one row, which scrolls. A key at its end jumps to the next run. */
    runs: ReactNode[];
    /** Keys that stay in view. */
    pinned: ReactNode;
    /** A second row, which does not scroll. */
    below?: ReactNode;
}

/** A row of keys that never takes the focus. As the last child of a `KeyboardFrame` it sits on the keyboard. */
export function KeyBar({ label, runs, pinned, below }: Props): ReactNode {
    const { colors } = useTheme();
    const row = useRef<ScrollView>(null);
    const starts = useRef<number[]>([]);
    const scrolled = useRef({ x: 0, atEnd: false });

    function showNextRun(): void {
        const { x, atEnd } = scrolled.current;
        const next = atEnd ? 0 : starts.current.find((start) => start > x + 1);
        row.current?.scrollTo({ x: next ?? 0, animated: false });
    }

    return (
        <View role="toolbar" aria-label={label} {...keepFocus} style={styles.bar}>
            <View style={styles.row}>
                <ScrollView
                    ref={row}
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="always"
                    scrollEventThrottle={16}
                    onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
                        const { x } = contentOffset;
                        scrolled.current = { x, atEnd: x + layoutMeasurement.width >= contentSize.width - 1 };
                    }}
                >
                    {runs.map((keys, index) => (
                        <View
                            key={index}
                            onLayout={({ nativeEvent }) => (starts.current[index] = nativeEvent.layout.x)}
                            style={styles.run}
                        >
                            {keys}
                        </View>
                    ))}
                </ScrollView>
                <View style={[styles.edge, { backgroundColor: colors.divider }]} />
                <Key flat label="More keys" legend="#+=" onPress={showNextRun} />
                {pinned}
            </View>
            {below ? <View style={[styles.row, styles.below]}>{below}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { paddingBottom: 2, paddingRight: 2 },
    row: { flexDirection: 'row' },
    below: { paddingLeft: 4, paddingRight: 2 },
    edge: { width: StyleSheet.hairlineWidth, marginVertical: 3, marginRight: 2 },
    run: { flexDirection: 'row', paddingHorizontal: 4 },
});
