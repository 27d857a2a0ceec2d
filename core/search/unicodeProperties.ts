// PCRE2 10.34 knows few Unicode properties, and takes a script's name in a narrower sense than Perl does.
// RegExp knows them all, so they reach PCRE2 spelled out as ranges.

/** Every code point but the surrogates. */
const BLOCKS = [
    [0, 0xd7ff],
    [0xe000, 0x10ffff],
] as const;

const GENERAL_CATEGORY = /^[CLMNPSZ][a-z]?$/;

const spelledOut = new Map<string, string>();

/** The inside of a character class for `\p{name}`, or null for a name that is best left to PCRE2. */
export function propertyRanges(name: string, negated: boolean): string | null {
    if (GENERAL_CATEGORY.test(name)) return null;
    const property = [`Script_Extensions=${name}`, name]
        .map((form) => `\\${negated ? 'P' : 'p'}{${form}}`)
        .find(isKnown);
    if (!property) return null;
    if (!spelledOut.has(property)) spelledOut.set(property, spellOut(new RegExp(property, 'u')));
    return spelledOut.get(property) ?? null;
}

function isKnown(property: string): boolean {
    try {
        new RegExp(property, 'u');
        return true;
    } catch {
        return false;
    }
}

function spellOut(property: RegExp): string {
    let ranges = '';
    for (const [first, last] of BLOCKS) {
        const has = (code: number): boolean => code <= last && property.test(String.fromCodePoint(code));
        for (let code: number = first; code <= last; code++) {
            if (!has(code)) continue;
            const start = code;
            while (has(code + 1)) code++;
            ranges += `\\x{${start.toString(16)}}-\\x{${code.toString(16)}}`;
        }
    }
    return ranges;
}
