import { expect, onTestFinished, test, vi } from 'vitest';
import { PROMPT, startOpenSsh } from '../../testing/servers';
import { forThisTest } from '../ssh/testing/startLogins';
import { EarlyKeys } from './earlyKeys';
import { startTerminals } from './testing/startTerminals';

function stopClock() {
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => void vi.useRealTimers());
}

test('what is typed before a login’s question, or while it shows, never reaches the shell', () => {
    let turn = 0;
    const keys = new EarlyKeys(() => turn);
    keys.hold('sec');
    turn++;
    keys.hold('ret');
    turn++;
    keys.hold('ls');
    keys.hold('\r');
    expect(keys.take()).toEqual(['ls', '\r']);
    keys.hold('secret');
    turn++;
    expect(keys.take()).toEqual([]);
});

test('a pause ends a dropped line, and answers to queries pass', () => {
    stopClock();
    const keys = new EarlyKeys(() => 0);
    keys.drop('a');
    expect(keys.continuesDropped('b')).toBe(true);
    expect(keys.continuesDropped('\x1b[1;1R')).toBe(false);
    vi.advanceTimersByTime(1000);
    expect(keys.continuesDropped('b')).toBe(false);
});

test('a command typed while the first shell starts runs whole, and one torn by a lost link not at all', async () => {
    const { open, terminals, attach } = await startTerminals(await forThisTest(startOpenSsh()));
    const { screen: first, relay, connectionId } = await open();
    await first.shows(PROMPT);
    const id = await terminals.open(connectionId);
    await terminals.send(id, 'echo who');
    const screen = await attach(id);
    await screen.shows(PROMPT);
    await screen.type('le$((1+1))\r');
    await screen.shows('whole2');

    relay.refuse();
    relay.drop();
    await screen.reaches({ state: 'retrying' });
    stopClock();
    const now = Date.now();
    await screen.type('# ');
    await relay.restore();
    await screen.reaches({ state: 'open' });
    vi.setSystemTime(now);
    await screen.type('echo torn\r');
    await screen.run('true');
    expect(screen.text()).not.toContain('torn');
});
