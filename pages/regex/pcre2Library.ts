// Starts the WebAssembly build of PCRE2 in @stephen-riley/pcre2-wasm, whose own wrapper fails on large text.
// The numbers here belong to that build, so its version is pinned.

/** The functions of the package's `libpcre2.c`. Text is UTF-16, and lengths are in its units. */
export interface Pcre2Functions {
    _malloc(bytes: number): number;
    _free(address: number): void;
    _compile(pattern: number, length: number, flags: number): number;
    _destroyCode(code: number): void;
    _lastErrorMessage(buffer: number, length: number): number;
    _createMatchData(code: number): number;
    _destroyMatchData(matchData: number): void;
    _getOvectorCount(matchData: number): number;
    _getOvectorPointer(matchData: number): number;
    _getMatchNameCount(code: number): number;
    _getMatchNameTable(code: number): number;
    _getMatchNameTableEntrySize(code: number): number;
    _substitute(
        code: number,
        subject: number,
        length: number,
        offset: number,
        matchData: number,
        options: number,
        replacement: number,
        replacementLength: number,
        output: number,
        outputLength: number,
    ): number;
}

const PAGE_BYTES = 65_536;
const INITIAL_PAGES = 256;
const HEAP_TOP_ADDRESS = 117_184;
const HEAP_START = 5_360_256;

const MEMORY_LIMITS_OFFSET = 0x14c;
/** "At least 256 pages", padded to the length of the build's "exactly 256 pages". */
const GROWABLE_LIMITS = [0x00, 0x80, 0x82, 0x80, 0x00];

export class Pcre2Library {
    readonly call: Pcre2Functions;
    /** A view of the memory, replaced whenever it grows. */
    words: Int32Array;
    private readonly memory = new WebAssembly.Memory({ initial: INITIAL_PAGES });

    constructor(wasm: Uint8Array) {
        const bytes = new Uint8Array(wasm);
        bytes.set(GROWABLE_LIMITS, MEMORY_LIMITS_OFFSET);
        const { memory } = this;
        this.words = new Int32Array(memory.buffer);
        this.words[HEAP_TOP_ADDRESS / 4] = HEAP_START;

        const crash = (): never => {
            throw new Error('The regular expression engine crashed.');
        };
        const env = {
            memory,
            table: new WebAssembly.Table({ initial: 4, maximum: 4, element: 'anyfunc' }),
            __table_base: 0,
            abortStackOverflow: crash,
            nullFunc_vii: crash,
            nullFunc_iii: crash,
            _emscripten_get_heap_size: () => memory.buffer.byteLength,
            _emscripten_memcpy_big: (to: number, from: number, length: number) =>
                void new Uint8Array(memory.buffer).copyWithin(to, from, from + length),
            // Throws if there is no room: the error that PCRE2 would give looks like "no match" to the binding.
            _emscripten_resize_heap: (size: number) => {
                memory.grow(Math.ceil((size - memory.buffer.byteLength) / PAGE_BYTES));
                this.words = new Int32Array(memory.buffer);
                return 1;
            },
        };
        this.call = new WebAssembly.Instance(new WebAssembly.Module(bytes), { env })
            .exports as unknown as Pcre2Functions;
    }

    units(address: number, length?: number): Uint16Array {
        return new Uint16Array(this.memory.buffer, address, length);
    }

    /** Copies text into memory that the caller must free, and ends it with a zero. */
    write(text: string): number {
        const address = this.call._malloc(2 * text.length + 2);
        const units = this.units(address, text.length + 1);
        // PCRE2 is told not to check the text, so half a surrogate pair must not reach it.
        const wellFormed = text.replace(/\p{Surrogate}/gu, '\ufffd');
        for (let index = 0; index < text.length; index++) units[index] = wellFormed.charCodeAt(index);
        units[text.length] = 0;
        return address;
    }

    /** Reads a short text that ends with a zero. */
    read(address: number): string {
        const units = this.units(address);
        return String.fromCharCode(...units.subarray(0, units.indexOf(0)));
    }
}
