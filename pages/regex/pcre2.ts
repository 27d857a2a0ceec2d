import { Failure } from '@text-editor/core/failure';
import { type Match, type Pattern, type PcreCompiler, type Span, TOO_SLOW } from '@text-editor/core/search/pattern';
import { Pcre2Library } from './pcre2Library';

/** Unicode classes, `\n` as the line break, 128 MB to backtrack in, and groups that may share a name. */
const PREAMBLE = '(*UCP)(*LF)(*LIMIT_HEAP=131072)(?J)';

const NOTEMPTY_ATSTART = 0x8;
const SUBSTITUTE_OVERFLOW_LENGTH = 0x1000;
const NO_UTF_CHECK = 0x40000000;

const ERROR_NOMEMORY = -48;
const ERROR_RECURSELOOP = -52;
const ERROR_BADSUBSPATTERN = -60;
const MATCH_ERRORS = new Map([
    [ERROR_RECURSELOOP, 'Invalid pattern: it calls itself without end.'],
    [ERROR_BADSUBSPATTERN, 'Invalid pattern: \\K is not allowed in a lookahead or lookbehind.'],
]);

const UNSET = -1;
const MAX_MESSAGE_LENGTH = 256;

/**
 * Needs only WebAssembly, so it runs in a Web Worker and in Node alike, and starts on first use.
 * It holds one pattern at a time: switching between patterns compiles them again.
 */
export function createPcreCompiler(wasm: Uint8Array): PcreCompiler {
    let engine: Engine | undefined;
    return (source, caseSensitive) => (engine ??= new Engine(new Pcre2Library(wasm))).compile(source, caseSensitive);
}

interface Program {
    source: string;
    flags: string;
}

interface Loaded {
    program: Program;
    code: number;
    matchData: number;
    /** The index in `words` of the match's offsets. */
    offsets: number;
    groupCount: number;
}

class Engine {
    private loaded: Loaded | null = null;
    private subject = { text: '', address: 0 };

    constructor(private readonly library: Pcre2Library) {}

    compile(source: string, caseSensitive: boolean): Pattern {
        const program = { source: PREAMBLE + source, flags: caseSensitive ? 'm' : 'mi' };
        return {
            groupNames: this.groupNames(this.load(program).code),
            next: (text, previous) => this.next(this.load(program), text, previous),
        };
    }

    private load(program: Program): Loaded {
        if (this.loaded?.program === program) return this.loaded;
        const { library } = this;
        const { call } = library;
        const source = library.write(program.source);
        // The flags alone are bytes: two to a unit.
        const flags = library.write(
            String.fromCharCode(program.flags.charCodeAt(0) | (program.flags.charCodeAt(1) << 8)),
        );
        const code = call._compile(source, program.source.length, flags);
        call._free(source);
        call._free(flags);
        if (!code) throw new Failure('invalid-input', `Invalid pattern: ${this.compileError()}.`);

        if (this.loaded) {
            call._destroyMatchData(this.loaded.matchData);
            call._destroyCode(this.loaded.code);
        }
        const matchData = call._createMatchData(code);
        const offsets = call._getOvectorPointer(matchData) / 4;
        return (this.loaded = { program, code, matchData, offsets, groupCount: call._getOvectorCount(matchData) });
    }

    private compileError(): string {
        const { call } = this.library;
        const buffer = call._malloc(2 * MAX_MESSAGE_LENGTH);
        call._lastErrorMessage(buffer, MAX_MESSAGE_LENGTH);
        const message = this.library.read(buffer);
        call._free(buffer);
        return message;
    }

    private groupNames(code: number): Map<string, number[]> {
        const { call } = this.library;
        const names = new Map<string, number[]>();
        for (let index = 0; index < call._getMatchNameCount(code); index++) {
            const entry = call._getMatchNameTable(code) + 2 * index * call._getMatchNameTableEntrySize(code);
            const name = this.library.read(entry + 2);
            names.set(name, [...(names.get(name) ?? []), ...this.library.units(entry, 1)]);
        }
        return names;
    }

    private addressOf(text: string): number {
        if (text !== this.subject.text || !this.subject.address) {
            this.library.call._free(this.subject.address);
            this.subject.address = 0;
            this.subject.address = this.library.write(text);
        }
        // An equal string is kept too, so that the next comparison is by identity.
        this.subject.text = text;
        return this.subject.address;
    }

    private next({ code, matchData, offsets, groupCount }: Loaded, text: string, previous: Span | null): Match | null {
        const { library } = this;
        const subject = this.addressOf(text);
        const afterEmpty = previous !== null && previous.from === previous.to;
        const options = NO_UTF_CHECK | SUBSTITUTE_OVERFLOW_LENGTH | (afterEmpty ? NOTEMPTY_ATSTART : 0);
        library.words[offsets] = UNSET;
        // The build's `match` takes no options, and would check the whole text on each call. A substitution that has
        // no room for its output finds the match, and ends by saying that it had no room.
        const result = library.call._substitute(
            code,
            subject,
            text.length,
            previous?.to ?? 0,
            matchData,
            options,
            subject,
            0,
            0,
            0,
        );
        if (result !== ERROR_NOMEMORY) throw new Failure('invalid-input', MATCH_ERRORS.get(result) ?? TOO_SLOW);

        const { words } = library;
        if (words[offsets] === UNSET) return null;
        const groups: (string | undefined)[] = [];
        for (let at = offsets; at < offsets + 2 * groupCount; at += 2) {
            groups.push(words[at] === UNSET ? undefined : text.slice(words[at], words[at + 1]));
        }
        return { from: words[offsets]!, to: words[offsets + 1]!, groups };
    }
}
