import { useRef } from 'react';
import type { TextInputProps } from 'react-native';

type Typing = Pick<TextInputProps, 'value' | 'onKeyPress' | 'onChangeText'>;

/** Straightens only what `after` adds to `before`. */
function straighten(before: string, after: string): string {
    const shorter = Math.min(before.length, after.length);
    let [head, tail] = [0, 0];
    while (head < shorter && before[head] === after[head]) head++;
    while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
    const added = after
        .slice(head, after.length - tail)
        .replace(/\u00a0?[“”„«»]\u00a0?/g, '"')
        .replace(/[‘’‚‹›]/g, "'")
        .replace(/[—–]/g, '--');
    return after.slice(0, head) + added + after.slice(after.length - tail);
}

/**
 * Undoes the smart punctuation of iOS, which curls quotes and turns `--` into a dash. React Native can switch it off only
 * by allowing Latin keyboards alone. A paste presses no key, so it stays as it is.
 */
export function usePlainPunctuation({ value = '', onKeyPress, onChangeText }: Typing): Typing {
    const keyPressed = useRef(false);
    return {
        onKeyPress(event) {
            keyPressed.current = true;
            onKeyPress?.(event);
        },
        onChangeText(text) {
            onChangeText?.(keyPressed.current ? straighten(value, text) : text);
            keyPressed.current = false;
        },
    };
}
