import type { Timer } from '../async/timer';
import type { GrepProgress } from './grepService';

/** The screen draws its list again for each report, which takes longer than a batch of local files does. */
const INTERVAL_MS = 100;

/** Tells of a search's progress: the first of it at once, and the rest gathered at intervals. */
export class Reporter {
    private held: GrepProgress | undefined;
    private interval: Timer;

    constructor(private readonly emit: (progress: GrepProgress) => void) {}

    add(progress: GrepProgress): void {
        const { files = [], skipped = [] } = this.held ?? {};
        this.held = { ...progress, files: files.concat(progress.files), skipped: skipped.concat(progress.skipped) };
        if (this.interval === undefined) this.endInterval();
    }

    /** Tells what is held without waiting. */
    flush(): void {
        const { held } = this;
        clearTimeout(this.interval);
        this.interval = undefined;
        this.held = undefined;
        if (held) this.emit(held);
    }

    private endInterval(): void {
        const isBusy = this.held !== undefined;
        this.flush();
        if (isBusy) this.interval = setTimeout(() => this.endInterval(), INTERVAL_MS);
    }
}
