import type { Log, ScreenEvent } from './entries';

/** A log that stays on the device. */
export interface DiagnosticsService {
    /** Null while the `analytics` setting is off. */
    read(): Promise<Log | null>;
    /** Resolves once the entry is stored or given up. Never rejects. */
    note(event: ScreenEvent): Promise<void>;
}
