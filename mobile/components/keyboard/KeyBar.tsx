import { type ReactNode, startTransition, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { keepFocus } from './keepFocus';
import { Key, KeyWidth } from './Key';

interface Props {
    label: string;
    /** Runs of keys in one row, which scrolls. A key at its end turns to the next keys, stopping where a run begins. */
    runs: ReactNode[];
    /** Keys that stay in view. */
    pinned: ReactNode;
    /** A second row, which does not scroll. */
    below?: ReactNode;
}

/** Room for a legend of four letters. */
const NARROWEST_KEY = 45;

/** A row of keys that never takes the focus. As the last child of a `KeyboardFrame` it sits on the keyboard. */
export function KeyBar({ label, runs, pinned, below }: Props): ReactNode {
    const { colors } = useTheme();
    const row = useRef<ScrollView>(null);
    const starts = useRef<number[]>([]);
    const scrolled = useRef({ x: 0, atEnd: false });
    const [room, setRoom] = useState(0);
    // So that the row ends with a whole key.
    const keyWidth = room < NARROWEST_KEY ? null : room / Math.floor(room / NARROWEST_KEY);
    useEffect(() => void row.current?.scrollTo({ x: 0, animated: false }), [keyWidth]);

    function showMore(): void {
        const { x, atEnd } = scrolled.current;
        const next = Math.min(x + room, ...starts.current.filter((start) => start > x + 1));
        row.current?.scrollTo({ x: atEnd ? 0 : next, animated: false });
    }

    return (
        <View role="toolbar" aria-label={label} {...keepFocus} style={styles.bar}>
            <View style={styles.row}>
                <ScrollView
                    ref={row}
                    horizontal
                    tabIndex={0}
                    snapToInterval={keyWidth ?? undefined}
                    onLayout={({ nativeEvent: { layout } }) => {
                        // A hidden bar has no width, and keeps its keys as they are.
                        if (layout.width > 0) startTransition(() => setRoom(layout.width));
                    }}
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
                            style={styles.row}
                        >
                            <KeyWidth value={keyWidth}>{keys}</KeyWidth>
                        </View>
                    ))}
                </ScrollView>
                <View style={[styles.edge, { backgroundColor: colors.divider }]} />
                <Key flat label="More keys" legend="#+=" onPress={showMore} />
                {pinned}
            </View>
            {below ? <View style={[styles.row, styles.below]}>{below}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { paddingBottom: 2, paddingLeft: 4, paddingRight: 2 },
    row: { flexDirection: 'row' },
    below: { paddingRight: 2 },
    edge: { width: StyleSheet.hairlineWidth, marginVertical: 3, marginLeft: 1 },
});
