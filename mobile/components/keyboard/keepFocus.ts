import type { ViewProps } from 'react-native';

/** Props for a view whose buttons leave the focus in the text. On a phone a press never moves it. */
export const keepFocus: ViewProps = {};
