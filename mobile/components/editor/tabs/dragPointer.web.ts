import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { ScrollView } from 'react-native';

export const DRAGS_AT_ONCE = matchMedia('(pointer: fine)').matches;

export function useScrollLock(strip: RefObject<ScrollView | null>, locked: boolean): void {
    const hold = useEffectEvent((event: TouchEvent) => locked && event.preventDefault());
    // A browser waits only for listeners that were there when the touch began.
    useEffect(() => {
        const element = strip.current?.getScrollableNode() as HTMLElement | undefined;
        const listener = (event: TouchEvent): void => void hold(event);
        element?.addEventListener('touchmove', listener, { passive: false });
        return () => element?.removeEventListener('touchmove', listener);
    }, [strip]);
}
