import { readFileSync } from 'node:fs';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { startOpenSsh } from '../../testing/servers';
import { startChatServer } from '../assistant/testing/chatServer';
import { BLANK_CONNECTION } from '../connections/connection';
import { createServices } from '../createServices';
import { at } from '../documents/testing/editorRun';
import { forThisTest } from '../ssh/testing/startLogins';
import { createMemoryPlatform } from '../testing/memoryPlatform';
import { MAX_ENTRIES } from './createDiagnostics';
import { crashOf } from './entries';
import { describeEvent, logText } from './logText';
import { watchFailures } from './watch';

const MARK = 'zebra';
const START = { kind: 'start', version: '1.2.3', system: 'ios' } as const;

async function start(platform = createMemoryPlatform()) {
    const services = await createServices(platform, (event) => {
        if (event.type !== 'servers') return;
        // Trusts the server, and gives up when asked for another password.
        for (const { id, kind } of event.changes.prompts ?? []) {
            void services.logins.answer(id, kind === 'trust' ? { values: [] } : null);
        }
    });
    return {
        ...services,
        platform,
        stored: () => platform.records.get('diagnostics'),
        lines: async () => (await services.diagnostics.read())!.entries.map(({ event }) => describeEvent(event)),
    };
}

afterEach(() => void vi.useRealTimers());

test('failures are logged without the names, hosts, text and passwords that they were about', async () => {
    const server = await forThisTest(startOpenSsh());
    const app = await start();
    const { platform, files, documents, connections, keys, settings, assistant, diagnostics, stored, lines } = app;
    const refused = (call: Promise<unknown>) => expect(call).rejects.toThrow();
    const refusedByName = (call: Promise<unknown>) => expect(call).rejects.toThrow(MARK);

    await refusedByName(documents.open(at(`/${MARK}/${MARK}.txt`)));
    platform.putFile(`/${MARK}.txt`, `${MARK} text`);
    const { id } = (await documents.open(at(`/${MARK}.txt`))) as { id: string };
    await documents.edit(id, { ...(await documents.head(id)), revision: 1, changes: `[[0,"${MARK}"],10]` });
    platform.failures.write = new Error(`The disk ${MARK} broke.`);
    await refusedByName(documents.save(id));

    const { host, port, username, keyFile } = server;
    const form = { ...BLANK_CONNECTION, name: MARK, host, port, username };
    platform.putFile(`/${MARK}-key`, readFileSync(keyFile));
    const good = await connections.save({ form: { ...form, authMethod: 'key', keyFile: `/${MARK}-key` } });
    await refusedByName(files.list({ source: 'sftp', connectionId: good.id, path: `${server.home}/${MARK}` }));
    const bad = await connections.save({ form: { ...form, username: MARK }, password: `${MARK}-password` });
    await refused(files.home(bad.id));
    await refused(connections.save({ form: { ...form, host: `${MARK}.invalid`, port: 0 }, password: MARK }));
    await refused(keys.export(MARK, `${MARK}-passphrase`));
    await refused(settings.update({ theme: MARK as never }));

    const chat = await startChatServer();
    onTestFinished(chat.stop);
    chat.answer(`No quota for ${MARK}.`, 429);
    await assistant.configure({ endpoint: `${chat.url}/${MARK}`, model: MARK, key: `${MARK}-key` });
    await refusedByName(assistant.ask([{ role: 'user', text: MARK, attachment: MARK }]));

    await diagnostics.note(crashOf(Object.assign(new Error(MARK), { name: MARK }), true));
    await diagnostics.note({ kind: 'page-died', url: MARK } as never);
    await diagnostics.note({ ...START, version: MARK });
    await diagnostics.note({ kind: 'failure', call: `${MARK}.txt`, code: 'other' } as never);

    expect(await lines()).toEqual(
        expect.arrayContaining([
            'documents.open failed: not-found',
            'documents.save failed: other',
            'files.list failed: not-found',
            'connections.save failed: invalid-input',
            'keys.export failed: not-found',
            'settings.update failed: invalid-input',
            expect.stringContaining('assistant.ask failed'),
            'Crash: other',
            'The system ended a web view',
        ]),
    );
    const log = (await diagnostics.read())!;
    const everything = `${await stored()}${logText(log, '1.2.3')}`.replaceAll(log.installId, '');
    for (const secret of [MARK, host, `${port}`, username, good.id, '/']) expect(everything).not.toContain(secret);
}, 60_000);

test('a slow open or save is logged by source, with its size and time rounded', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    const { platform, documents, lines } = await start();
    platform.putFile('/quick', 'a');
    platform.putFile('/slow', 'a'.repeat(123_456));
    await documents.open(at('/quick'));
    const { read } = platform.localFiles;
    let delay = 6789;
    platform.localFiles.read = (...args) => (vi.setSystemTime(Date.now() + delay), read(...args));
    const { id } = (await documents.open(at('/slow'))) as { id: string };
    delay = 61_000;
    await documents.edit(id, { ...(await documents.head(id)), revision: 1, changes: '[[123455],1]' });
    await documents.save(id);

    expect(await lines()).toEqual([
        'Slow open: local, up to 1 MB, 5 s or more',
        'Slow save: local, up to 10 kB, 60 s or more',
    ]);
});

test('the log outlasts a restart, notes a repeat once a minute, and drops its oldest entries', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    const first = await start();
    await first.diagnostics.note(START);
    await first.diagnostics.note(START);
    const second = await start(first.platform);
    expect(await second.lines()).toEqual(['Started version 1.2.3 on iOS']);
    expect(await second.diagnostics.read()).toEqual(await first.diagnostics.read());

    for (let count = 0; count < MAX_ENTRIES; count++) {
        vi.setSystemTime(Date.now() + 60_000);
        await second.diagnostics.note({ kind: 'page-died' });
    }
    expect(await second.lines()).toEqual(Array(MAX_ENTRIES).fill('The system ended a web view'));
});

test('the opt-out erases the log and its id, and nothing is noted until it is undone', async () => {
    const { diagnostics, settings, files, stored } = await start();
    await diagnostics.note(START);
    const { installId } = (await diagnostics.read())!;

    void diagnostics.note({ kind: 'page-died' });
    await settings.update({ analytics: false });
    await expect(files.read(at('/missing'))).rejects.toThrow();
    expect(await diagnostics.read()).toBeNull();
    expect(await stored()).toBe('{"format":1,"data":null}');

    await settings.update({ analytics: true });
    expect(await diagnostics.read()).toEqual({ installId: expect.not.stringContaining(installId), entries: [] });
});

test('a log that the opt-out did not get to erase is erased at the next start', async () => {
    const { platform, diagnostics, stored } = await start();
    await diagnostics.note(START);
    await platform.records.set('settings', '{"format":1,"data":{"analytics":false}}');
    expect(await (await start(platform)).diagnostics.read()).toBeNull();
    expect(await stored()).toBe('{"format":1,"data":null}');
});

test('a log that is damaged or cannot be written harms nothing', async () => {
    const platform = createMemoryPlatform();
    await platform.records.set('diagnostics', '{"form');
    platform.failures.records = new Error('The disk is full.');
    const { files, lines } = await start(platform);
    await expect(files.read(at('/missing'))).rejects.toMatchObject({ code: 'not-found' });
    expect(await lines()).toEqual(['files.read failed: not-found']);
});

test('a watched call starts at once and gives the same promise, and keystrokes are not watched', () => {
    const promise = Promise.resolve();
    const documents = { edit: vi.fn(), save: vi.fn(() => promise) };
    const watched = watchFailures(vi.fn(), { documents } as never) as { documents: typeof documents };
    expect(watched.documents.save()).toBe(promise);
    expect(documents.save).toHaveBeenCalledOnce();
    expect(watched.documents.edit).toBe(documents.edit);
});
