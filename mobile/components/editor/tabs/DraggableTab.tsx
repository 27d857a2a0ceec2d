import type { ReactNode } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DRAGS_AT_ONCE } from './dragPointer';
import { dropIndex, sidestep } from './tabOrder';

export interface TabDrag {
    from: number;
    /** How far the finger has moved, and where it is in the window. */
    travel: number;
    fingerX: number;
    scrollAtStart: number;
}

/** What the tabs of a strip share. */
export interface StripMotion {
    widths: number[];
    drag: SharedValue<TabDrag | null>;
    scroll: SharedValue<number>;
    onLift: (index: number) => void;
    onDrop: (from: number, to: number) => void;
}

interface Props extends StripMotion {
    index: number;
    onWidth: (width: number) => void;
    children: (gesture: PanGesture) => ReactNode;
}

const HOLD_MS = 300;
/** Moving this far starts a mouse's drag, and turns a finger's hold into a swipe. */
const SLOP = 8;
const SIDESTEP = { duration: 140 };

function distanceOf({ travel, scrollAtStart }: TabDrag, scroll: number): number {
    'worklet';
    return travel + scroll - scrollAtStart;
}

/** Follows the finger when it is the one dragged, and makes way when another is. */
export function DraggableTab({ index, widths, drag, scroll, onLift, onDrop, onWidth, children }: Props): ReactNode {
    const gesture = Gesture.Pan()
        .onStart(({ absoluteX }) => {
            drag.set({ from: index, travel: 0, fingerX: absoluteX, scrollAtStart: scroll.get() });
            scheduleOnRN(onLift, index);
        })
        .onUpdate(({ translationX, absoluteX }) => {
            const current = drag.get();
            if (current) drag.set({ ...current, travel: translationX, fingerX: absoluteX });
        })
        .onEnd((_event, completed) => {
            const current = drag.get();
            const to = current && completed ? dropIndex(widths, index, distanceOf(current, scroll.get())) : index;
            scheduleOnRN(onDrop, index, to);
        });

    const motion = useAnimatedStyle(() => {
        const current = drag.get();
        if (!current) return { zIndex: 0, transform: [{ translateX: 0 }, { scale: 1 }] };
        const { from } = current;
        const distance = distanceOf(current, scroll.get());
        if (from === index) return { zIndex: 1, transform: [{ translateX: distance }, { scale: 1.06 }] };
        const aside = sidestep(index, from, dropIndex(widths, from, distance)) * (widths[from] ?? 0);
        return { zIndex: 0, transform: [{ translateX: withTiming(aside, SIDESTEP) }, { scale: 1 }] };
    });

    return (
        <Animated.View onLayout={({ nativeEvent }) => onWidth(nativeEvent.layout.width)} style={motion}>
            {children(
                DRAGS_AT_ONCE
                    ? gesture.activeOffsetX([-SLOP, SLOP])
                    : gesture.activateAfterLongPress(HOLD_MS).failOffsetX([-SLOP, SLOP]),
            )}
        </Animated.View>
    );
}
