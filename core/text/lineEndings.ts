export const LINE_ENDINGS = ['LF', 'CRLF', 'CR'] as const;
export type LineEnding = (typeof LINE_ENDINGS)[number];
