export interface ReplyPart {
    text: string;
    code: boolean;
}

const OPENING_FENCE = /^( *)(`{3,}(?!.*`)|~{3,})/;

/** Parts a reply into its prose and its fenced code. A fence that never closes stays prose: its code is not whole. */
export function replyParts(reply: string): ReplyPart[] {
    const parts: ReplyPart[] = [];
    const lines = reply.split(/\r\n?|\n/);
    let proseFrom = 0;
    let open: { at: number; indent: RegExp; closing: RegExp } | null = null;
    const addProse = (end?: number): void =>
        void parts.push({ text: lines.slice(proseFrom, end).join('\n').trim(), code: false });

    for (const [at, line] of lines.entries()) {
        if (!open) {
            const [, spaces = '', fence] = OPENING_FENCE.exec(line) ?? [];
            if (!fence) continue;
            const closing = new RegExp(`^ {0,${spaces.length + 3}}${fence}+\\s*$`);
            open = { at, indent: new RegExp(`^ {0,${spaces.length}}`), closing };
        } else if (open.closing.test(line)) {
            const { indent } = open;
            const code = lines.slice(open.at + 1, at).map((inside) => inside.replace(indent, ''));
            addProse(open.at);
            parts.push({ text: code.join('\n'), code: true });
            proseFrom = at + 1;
            open = null;
        }
    }
    addProse();
    return parts.filter(({ text }) => text !== '');
}
