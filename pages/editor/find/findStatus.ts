export type FindStatus =
    | { state: 'idle' }
    | { state: 'searching' }
    /** `current` counts from 1, and is null unless a match is selected. `replaced` follows a Replace all. */
    | { state: 'found'; count: number; current: number | null; replaced?: number }
    /** The pattern is invalid, or was stopped for running too long. */
    | { state: 'failed'; message: string };
