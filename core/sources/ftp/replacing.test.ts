import { readdirSync, readFileSync, statSync } from 'node:fs';
import { expect, test } from 'vitest';
import { canSwitchUsers, startVsftpd } from '../../../testing/servers';
import { forThisTest } from '../../ssh/testing/startLogins';
import type { Transfer } from '../fileService';
import { MAX_SAVED_BYTES } from '../replacing';
import { transferBytes } from '../transfer';
import { createTransfers } from '../transfers';
import { digest, startFtp } from './testing/startFtp';

/** On a server without SITE CHMOD. The user presses Cancel once it has become a save. */
async function start() {
    const ftp = await startFtp(await forThisTest(startVsftpd({ config: ['chmod_enable=NO'] })));
    const shown: Transfer[] = [];
    const transfers = createTransfers(({ transfers: [transfer] = [] }) => {
        if (transfer) shown.push(transfer);
        if (transfer?.isSaving) transfers.cancel(transfer.id);
    }, ftp.site.randomId);
    const replace = (to: string, bytes: Uint8Array) =>
        transfers.run('a', (progress) => transferBytes({ site: ftp.site, to, onExisting: 'replace', progress }, bytes));
    const stateOf = (path: string) => [digest(readFileSync(path)), statSync(path).mode & 0o7777];
    return { ...ftp, shown, replace, stateOf };
}

test.skipIf(!canSwitchUsers)('a replacement that is saved says so, and a cancel hides no failure of it', async () => {
    const { given, replace, shown, stateOf } = await start();
    const [path, bytes] = [given('a', 'old', 0o660), new Uint8Array(3_000_000).fill(1)];
    await replace(path, bytes);
    expect(stateOf(path)).toEqual([digest(bytes), 0o660]);
    expect(shown.at(-1)).toMatchObject({ isSaving: true, totalBytes: bytes.length });
    await expect(replace(given('b', 'old', 0o444), bytes)).rejects.toMatchObject({ code: 'permission-denied' });
});

test.skipIf(!canSwitchUsers)('one too large to save is streamed only if it gets the old mode', async () => {
    const { given, replace, shown, stateOf, text, folder } = await start();
    const bytes = new Uint8Array(MAX_SAVED_BYTES + 1);
    await expect(replace(given('script', 'old', 0o755), bytes)).rejects.toThrow('Delete it first');
    const path = given('plain', 'old');
    await replace(path, bytes);
    expect([stateOf(path), text('script')]).toEqual([[digest(bytes), 0o644], 'old']);
    expect(readdirSync(folder)).toEqual(['plain', 'script']);
    expect(shown.some(({ isSaving }) => isSaving)).toBe(false);
});
