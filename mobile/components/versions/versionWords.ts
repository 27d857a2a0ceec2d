import type { EarlierVersion, Occasion } from '@text-editor/core/versions/versionService';

const OCCASION_LABELS: Record<Occasion, string> = {
    opened: 'As first opened',
    save: 'Before saving',
    overwrite: 'Before overwriting',
    rollBack: 'Before rolling back',
};

// Saves come seconds apart.
const TIME = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit', second: '2-digit' });
const DAY = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });

export function versionLabel({ occasion }: EarlierVersion): string {
    return OCCASION_LABELS[occasion];
}

export function versionTime({ at }: EarlierVersion): string {
    const today = new Date(at).toDateString() === new Date().toDateString();
    return `${today ? 'Today' : DAY.format(at)}, ${TIME.format(at)}`;
}

export function versionTitle(version: EarlierVersion): string {
    return `${versionLabel(version)}, ${versionTime(version)}`;
}
