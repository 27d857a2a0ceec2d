import type { EarlierVersion } from './versionService';

export const LIMITS = {
    perFile: 20,
    count: 500,
    days: 30,
    fileBytes: 10 * 2 ** 20,
    totalBytes: 100 * 2 ** 20,
};

const DAY_MS = 24 * 60 * 60 * 1000;

/** Takes and returns each file's versions, newest first. The oldest go, but a busy file keeps its first. */
export function withinLimits<File extends { versions: EarlierVersion[] }>(files: File[], now: number): File[] {
    const candidates = files.flatMap(({ versions }) => {
        const recent = versions.filter(({ at }) => now - at < LIMITS.days * DAY_MS);
        return recent.filter((_, index) => index < LIMITS.perFile - 1 || index === recent.length - 1);
    });
    let total = 0;
    const kept = new Set(
        candidates
            .sort((one, other) => other.at - one.at)
            .slice(0, LIMITS.count)
            .filter(({ size }) => (total += size) <= LIMITS.totalBytes),
    );
    return files
        .map((file) => ({ ...file, versions: file.versions.filter((version) => kept.has(version)) }))
        .filter(({ versions }) => versions.length > 0);
}
