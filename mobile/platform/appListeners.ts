import type { Screens } from '@text-editor/core/host/hostLink';

/** Why the screens cannot go on. */
export interface Outage {
    title: string;
    message: string;
}

export interface AppListeners extends Screens {
    onOutage(outage: Outage): void;
}
