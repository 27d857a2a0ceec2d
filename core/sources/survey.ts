import { Failure } from '../failure';
import { isRealFolder } from './destination';
import { quotedName } from './fileFailure';
import type { FileFacts, FileSource } from './fileSource';
import { isPlainName } from './paths';
import { existingFacts } from './saveFile';
import type { Progress } from './transfers';

/** Calls under way together, so that small files do not each wait out their round trips. */
const AT_ONCE = 8;
/** No real tree is deeper: a path has at most 4,096 bytes. */
const MAX_DEPTH = 2048;

export interface Item extends FileFacts {
    /** Empty for the top of the tree, and otherwise `/a/b`. */
    below: string;
}

/** All that is at a path, level by level from the top. Links are not followed. */
export async function survey(source: FileSource, path: string, progress: Progress): Promise<Item[][]> {
    const levels: Item[][] = [];
    let level: Item[] = [{ ...(await existingFacts(source, path)), below: '' }];
    while (level.length > 0) {
        if (levels.push(level) > MAX_DEPTH) throw new Failure('other', `${quotedName(path)} is nested too deeply.`);
        const next: Item[] = [];
        await severalAtOnce(level.filter(isRealFolder), async ({ below }) => {
            for (const entry of await progress.unlessCancelled(() => source.list(path + below))) {
                if (!isPlainName(entry.name)) {
                    throw new Failure(
                        'other',
                        `${quotedName(path + below)} lists an impossible name: “${entry.name}”.`,
                    );
                }
                next.push({ ...entry, below: `${below}/${entry.name}` });
            }
        });
        level = next;
    }
    return levels;
}

/** The same for two surveys unless something was added, removed or written in between. */
export function summaryOf(levels: Item[][]): string {
    const describe = ({ below, kind, linkTarget, size, modified }: Item): string =>
        JSON.stringify([below, linkTarget ?? (kind === 'file' ? [size, modified] : kind)]);
    return levels.flat().map(describe).sort().join();
}

/** After a failure starts nothing more, and rejects once the rest have ended, so that clearing up finds all. */
export async function severalAtOnce<T>(items: T[], work: (item: T) => Promise<void>): Promise<void> {
    const errors: unknown[] = [];
    let next = 0;
    async function keepWorking(): Promise<void> {
        while (next < items.length && errors.length === 0) {
            await work(items[next++]!).catch((error: unknown) => errors.push(error));
        }
    }
    await Promise.all(Array.from({ length: AT_ONCE }, keepWorking));
    if (errors.length > 0) throw errors[0];
}
