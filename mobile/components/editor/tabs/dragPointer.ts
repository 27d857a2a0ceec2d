import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** A mouse drags a tab at once. A finger holds it first, since a swipe scrolls the strip. */
export const DRAGS_AT_ONCE: boolean = false;

/** Keeps a finger from scrolling the strip while it drags a tab. On a phone the gesture itself does that. */
export const useScrollLock: (strip: RefObject<ScrollView | null>, locked: boolean) => void = () => {};
