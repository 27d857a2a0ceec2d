/** What the page has left to draw is drawn before Ctrl-C shows, so it is kept to about this much of its time. */
const BACKLOG_MS = 60;
export const MIN_BACKLOG = 256 * 1024;
export const MAX_BACKLOG = 2 * 1024 * 1024;

/** How fast a page draws, which differs tenfold between devices, and again between short lines and long ones. */
export class DrawingPace {
    private drawn: { at: number; byteCount: number }[] = [];

    /** How many bytes may wait for the page: as many as it has just drawn. */
    backlog = MIN_BACKLOG;

    note(byteCount: number): void {
        const now = Date.now();
        this.drawn = this.drawn.filter(({ at }) => Math.abs(now - at) < BACKLOG_MS);
        this.drawn.push({ at: now, byteCount });
        const lately = this.drawn.reduce((sum, each) => sum + each.byteCount, 0);
        this.backlog = Math.min(MAX_BACKLOG, Math.max(MIN_BACKLOG, lately));
    }
}
