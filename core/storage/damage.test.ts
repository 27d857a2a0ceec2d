import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { BLANK_CONNECTION } from '../connections/connection';
import { RepositoryList } from '../git/repositoryList';
import { sealed } from './sealed';
import { onWeb, sampleStores, startOn, type Store, UNSAVED, unsavedTexts, WRITTEN_AT } from './testing/storedSample';

beforeAll(() => void vi.setSystemTime(WRITTEN_AT));
afterAll(() => void vi.useRealTimers());

type App = Awaited<ReturnType<typeof startOn>>;

/** The first two are what a power cut leaves. */
const DAMAGES: Record<string, (bytes: Buffer) => Buffer> = {
    'that is cut short': (bytes) => bytes.subarray(0, bytes.length - 3),
    'that ends in zeros': (bytes) => Buffer.from(bytes).fill(0, bytes.length - 3),
    'of another shape': () => Buffer.from('{"format":1,"data":7}'),
};

const keysOf = (store: Store) => [...sampleStores()[store]].filter(([, { length }]) => length > 0).map(([key]) => key);

async function startDamaged(store: Store, key: string, damage: (bytes: Buffer) => Buffer) {
    const stores = sampleStores();
    const damaged = damage(stores[store].get(key)!);
    stores[store].set(key, damaged);
    const isKept = () => [...stores[store].values()].some((bytes) => bytes.includes(damaged));
    return { app: await startOn(stores), stores, isKept };
}

/** Reads every record, and writes those that need no server. */
async function useEverything(app: App) {
    const file = onWeb('/var/lib/site/index.html');
    await app.settings.update({ fontSize: 20 });
    await app.keys.generate('Another');
    await app.cloud.connect();
    await app.assistant.configure({ endpoint: 'https://example.org', model: 'large', key: 'another' });
    await app.git.repositories();
    await app.logins.forgetHost('other.example.org', 22);
    await Promise.allSettled([app.checks.set(file, null), app.versions.list(file)]);
    await app.connections.save({ form: { ...BLANK_CONNECTION, host: 'example.com', username: 'me' } });
    await app.documents.open({ source: 'local', path: '/notes/a.txt' });
    await app.documents.flush();
}

describe.each(Object.entries(DAMAGES))('stored data %s', (_, damage) => {
    const records = keysOf('records').filter((key) => key !== 'diagnostics');

    it.each([...records.map((key) => ['records', key]), ['hostKeys', 'host-keys']] as [Store, string][])(
        'is set aside in %s, under %s, and costs nothing else',
        async (store, key) => {
            const { app, stores, isKept } = await startDamaged(store, key, damage);
            await useEverything(app);
            expect(isKept()).toBe(true);
            expect(app.problems).toContainEqual(expect.stringContaining(`${key}.set-aside-`));
            expect(await unsavedTexts(app)).toEqual(UNSAVED);
            const restarted = await startOn(stores);
            await useEverything(restarted);
            expect(restarted.problems.join()).not.toContain('set-aside');
            expect([...stores.versions.values()]).toEqual([...sampleStores().versions.values()]);
        },
    );

    it('starts the diagnostics log afresh', async () => {
        const { app } = await startDamaged('records', 'diagnostics', damage);
        expect(await app.diagnostics.read()).toMatchObject({ entries: [] });
    });

    it('costs one draft at most, which is set aside whole, and gives no wrong text', async () => {
        for (const key of keysOf('drafts')) {
            const { app, stores, isKept } = await startDamaged('drafts', key, damage);
            const texts = await unsavedTexts(app);
            expect(UNSAVED, key).toMatchObject(texts);
            expect(Object.keys(texts), key).toHaveLength(Object.keys(UNSAVED).length - 1);
            expect(app.problems, key).toEqual([expect.stringContaining('Could not restore the unsaved changes')]);
            await app.documents.flush();
            await startOn(stores);
            expect(isKept(), key).toBe(true);
            expect([...stores.drafts.keys()], key).toEqual(
                expect.arrayContaining(keysOf('drafts').filter((each) => each.endsWith('.part'))),
            );
        }
    });

    it('stays in the journal, and holds no file up', async () => {
        for (const key of keysOf('journal')) {
            const { app, isKept } = await startDamaged('journal', key, damage);
            await useEverything(app);
            expect(isKept(), key).toBe(true);
        }
    });

    it('is never given as an earlier version', async () => {
        const versions = { '/var/lib/site/index.html': '<p>one</p>\n', '/etc/app.conf': 'key=old\n' };
        for (const key of keysOf('versions')) {
            const { app, isKept } = await startDamaged('versions', key, damage);
            for (const [path, text] of Object.entries(versions)) {
                const [{ id }] = await app.versions.list(onWeb(path));
                const reading = app.versions.text(onWeb(path), id, 'utf-8');
                if (id !== key) expect(await reading).toBe(text);
                else if (damage !== DAMAGES['that ends in zeros']) await expect(reading).rejects.toThrow('damaged');
                // The sample has only the size of a plain copy, and no hash.
                else await reading.catch(() => {});
            }
            expect(isKept(), key).toBe(true);
        }
    });

    it('is never written back by Undo replace, and is set aside', async () => {
        const { app, isKept } = await startDamaged('undo', '1.0.plain', damage);
        expect(await app.grep.undoReplace()).toMatchObject({
            restoredFiles: 1,
            left: [{ reason: expect.stringContaining('damaged') }],
        });
        expect(app.platform.getText('/notes/a.txt')).toBe('color\n');
        expect([await app.grep.undoableFiles(), isKept()]).toEqual([0, true]);
    });

    it('does not spoil the undo of a replace that was made in a tab and saved', async () => {
        const { app } = await startDamaged('undo', '1.1.plain', damage);
        const { documents } = await app.documents.state();
        await app.documents.save(Object.values(documents).find(({ fileRef }) => fileRef.name === 'open.txt')!.id);
        const { left } = await app.grep.undoReplace();
        expect(app.platform.getText('/notes/open.txt')).toBe(left.length > 0 ? 'color, color\n' : 'colour, colour\n');
    });

    it('lets a secret be entered again, and is set aside then', async () => {
        for (const key of keysOf('keychain').filter((each) => each.startsWith('head.'))) {
            const name = key.replace('head.', '');
            const { app, stores } = await startDamaged('keychain', key, damage);
            const { secrets } = app.platform;
            if (name !== 'sealing-key') expect(await secrets.get(name), key).toBeNull();
            await secrets.set(name, 'again');
            expect(await secrets.get(name), key).toBe('again');
            expect(await secrets.get(`${name}.set-aside`), key).toBe(String(sampleStores().keychain.get(`a0.${name}`)));
            await secrets.remove(name);
            expect([...stores.keychain.keys()].join(), key).not.toContain(name);
        }
    });

    it('gives way to a new sealing key', async () => {
        const { app, isKept } = await startDamaged('keychain', 'a0.sealing-key', damage);
        const { drafts, secrets, randomBytes } = app.platform;
        const blobs = sealed(drafts, secrets, randomBytes);
        await blobs.write('a', Uint8Array.of(1));
        expect([await blobs.read('a'), isKept()]).toEqual([Uint8Array.of(1), true]);
        expect(Object.keys(await unsavedTexts(app))).toHaveLength(Object.keys(UNSAVED).length - 2);
    });

    it('has Git ask for its password again', async () => {
        const key = keysOf('keychain').find((each) => each.startsWith('a0.git.'))!;
        const { app } = await startDamaged('keychain', key, damage);
        const { records, secrets, randomId } = app.platform;
        const list = new RepositoryList({ store: records, randomId, report: expect.unreachable }, secrets);
        expect(await list.credentialsOf((await list.all())[0])).toBeNull();
    });
});
