import { escapeHtml, matchAt, sourceToHtml, trimSpacesAtEnd } from './characters';
import { applyEmphasis, type Piece, type Run, toRun } from './emphasis';
import { readAutolink, readBareUrl, readInlineTarget, readLabel, type Target } from './links';
import { inlineHtmlEnd } from './rawHtml';

export type LookUp = (label: string) => Target | undefined;
type Bracket = { piece: Piece; position: number; picture: boolean; runsBefore: number };

const SYNTAX = /\\[\n!-/:-@[-`{-~]|[\n<[\]]|!\[|`+|\*+|_+|~+|https?:|www\./g;
const BACKTICKS = /`+/g;

/** Converts the text of one paragraph, heading or cell, in one pass. */
export function inlineToHtml(text: string, lookUp: LookUp): string {
    return matchAt(SYNTAX, text, 0) ? joinPieces(new InlineReader(text, lookUp).read()) : sourceToHtml(text);
}

function joinPieces(pieces: Piece[]): string {
    let pictures = 0;
    const parts = pieces.map(({ before, text, after, picture }) => {
        if (picture === 'end') pictures--;
        const html = pictures > 0 ? text : before + text + after;
        if (picture === 'start') pictures++;
        return html;
    });
    return parts.join('');
}

class InlineReader {
    private readonly pieces: Piece[] = [];
    private readonly runs: Run[] = [];
    private readonly brackets: Bracket[] = [];
    private readonly absentEndings = new Set<RegExp>();
    /** Where the last run of backticks of each length starts, so that an unclosed one costs no search. */
    private lastBackticks?: Map<number, number>;
    /** Links do not nest, so no bracket before the latest link can open one. */
    private latestLink = -1;
    private inRawLink = false;

    constructor(
        private readonly text: string,
        private readonly lookUp: LookUp,
    ) {}

    read(): Piece[] {
        let position = 0;
        for (let found; (found = matchAt(SYNTAX, this.text, position));) {
            const [token] = found;
            const plain = this.text.slice(position, found.index);
            if (plain) this.add(sourceToHtml(token === '\n' ? trimSpacesAtEnd(plain) : plain));
            const end = this.readToken(token, found.index);
            if (end === undefined) this.add(sourceToHtml(token));
            position = end ?? found.index + token.length;
        }
        this.add(sourceToHtml(this.text.slice(position)));
        applyEmphasis(this.runs);
        return this.pieces;
    }

    /** Returns where reading goes on, or nothing if the token is plain text. */
    private readToken(token: string, position: number): number | undefined {
        const end = position + token.length;
        switch (token[0]) {
            case '\\':
                if (token[1] !== '\n') return undefined;
                this.add('\n', '<br />');
                return end;
            case '\n':
                this.add('\n', this.text.endsWith('  ', position) ? '<br />' : '');
                return end;
            case '*':
            case '_':
            case '~':
                this.runs.push(toRun(this.add(token), this.text, position));
                return end;
            case '!':
            case '[':
                this.brackets.push({
                    piece: this.add(token),
                    position: end - 1,
                    picture: token !== '[',
                    runsBefore: this.runs.length,
                });
                return end;
            case ']':
                return this.closeBracket(end);
            case '`':
                return this.readCode(end, token.length);
            case '<':
                return this.addAutolink(readAutolink(this.text, position)) ?? this.readHtml(position);
            default:
                return this.brackets.length > 0 || this.inRawLink
                    ? undefined
                    : this.addAutolink(readBareUrl(this.text, position));
        }
    }

    private add(text: string, before = '', after = ''): Piece {
        const piece = { before, text, after };
        this.pieces.push(piece);
        return piece;
    }

    private addAutolink(link: ReturnType<typeof readAutolink>): number | undefined {
        if (link) this.add(link.value.text, `<a href="${link.value.url}">`, '</a>');
        return link?.end;
    }

    private readHtml(position: number): number | undefined {
        const end = inlineHtmlEnd(this.text, position, this.absentEndings);
        if (end === undefined) return undefined;
        const html = this.text.slice(position, end);
        if (/^<\/?a[\s>]/i.test(html)) this.inRawLink = html[1] !== '/';
        this.add('', html);
        return end;
    }

    private readCode(start: number, length: number): number | undefined {
        this.lastBackticks ??= new Map(Array.from(this.text.matchAll(/`+/g), (run) => [run[0].length, run.index]));
        if ((this.lastBackticks.get(length) ?? -1) < start) return undefined;
        let closer = matchAt(BACKTICKS, this.text, start)!;
        while (closer[0].length !== length) closer = BACKTICKS.exec(this.text)!;
        const code = this.text.slice(start, closer.index).replace(/\n/g, ' ');
        const padded = code.startsWith(' ') && code.endsWith(' ') && /[^ ]/.test(code);
        this.add(escapeHtml(padded ? code.slice(1, -1) : code), '<code>', '</code>');
        return closer.index + length;
    }

    private closeBracket(end: number): number | undefined {
        const bracket = this.brackets.pop();
        if (!bracket || (!bracket.picture && bracket.position < this.latestLink)) return undefined;
        const link = readInlineTarget(this.text, end) ?? this.readReference(bracket, end);
        if (!link) return undefined;
        applyEmphasis(this.runs.splice(bracket.runsBefore));
        const { url } = link.value;
        const title = link.value.title && ` title="${link.value.title}"`;
        bracket.piece.text = '';
        if (bracket.picture) {
            bracket.piece.before = `<img src="${url}" alt="`;
            bracket.piece.picture = 'start';
            this.add('', `"${title} />`).picture = 'end';
        } else {
            bracket.piece.before = `<a href="${url}"${title}>`;
            this.add('', '</a>');
            this.latestLink = bracket.position;
        }
        return link.end;
    }

    private readReference(bracket: Bracket, end: number): ReturnType<typeof readInlineTarget> {
        const second = readLabel(this.text, end);
        const first = second?.value ? undefined : readLabel(this.text, bracket.position);
        const label = first?.end === end ? first.value : second?.value;
        const value = label && this.lookUp(label);
        return value ? { value, end: second?.end ?? end } : undefined;
    }
}
