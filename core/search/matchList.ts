import { matchesOf, type Pattern, type Span } from './pattern';

const PAGE_SIZE = 1024;
/** A page that covers less text than this is quick to find again, so its matches are not kept. */
const DENSE_PAGE_LENGTH = 32 * PAGE_SIZE;

interface Page {
    last: Span;
    matches: Span[] | null;
}

/** The matches of a pattern in a text, found one by one. Its memory depends on the text's length, not their number. */
export class MatchList {
    count = 0;
    complete = false;
    private readonly pages: Page[] = [];
    private refound: { page: number; matches: Span[] } | null = null;

    constructor(
        private readonly pattern: Pattern,
        private readonly text: string,
    ) {}

    /** Where the last match so far starts. */
    get reach(): number {
        return this.pages.at(-1)?.last.from ?? -1;
    }

    /** Whether every match that starts at or before `offset` has been found. */
    covers(offset: number): boolean {
        return this.complete || this.reach > offset;
    }

    findOneMore(): void {
        const page = this.pages.at(-1);
        const match = this.pattern.next(this.text, page?.last ?? null);
        if (!match) {
            this.complete = true;
            return;
        }
        const span = { from: match.from, to: match.to };
        if (page?.matches && page.matches.length < PAGE_SIZE) {
            page.matches.push(span);
            page.last = span;
        } else {
            const pageStart = this.pages.at(-2)?.last.to ?? 0;
            if (page && page.last.to - pageStart < DENSE_PAGE_LENGTH) page.matches = null;
            this.pages.push({ last: span, matches: [span] });
        }
        this.count++;
    }

    at(index: number): Span | null {
        return index >= 0 && index < this.count ? this.page(Math.floor(index / PAGE_SIZE))[index % PAGE_SIZE]! : null;
    }

    /** The index of the first match to pass a test that all later ones pass too, or `count`. */
    firstIndex(test: (match: Span) => boolean): number {
        const page = this.pages.findIndex(({ last }) => test(last));
        return page < 0 ? this.count : page * PAGE_SIZE + this.page(page).findIndex(test);
    }

    private page(page: number): Span[] {
        const kept = this.pages[page]?.matches;
        if (kept) return kept;
        if (this.refound?.page !== page) {
            const matches: Span[] = [];
            for (const { from, to } of matchesOf(this.pattern, this.text, this.pages[page - 1]?.last)) {
                if (matches.push({ from, to }) === PAGE_SIZE) break;
            }
            this.refound = { page, matches };
        }
        return this.refound.matches;
    }
}
