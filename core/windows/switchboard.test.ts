import { expect, test } from 'vitest';
import { Outlet } from './outlet';
import { Switchboard } from './switchboard';

const SIZE = { cols: 80, rows: 24 };

function twoWindows() {
    const outlets = [new Outlet(), new Outlet()];
    const board = new Switchboard(outlets[0]);
    const acknowledged = [];
    const publish = (...ids) => board.emit({ type: 'servers', changes: { terminals: ids.map((id) => ({ id })) } });
    const terminals = {
        open: async () => (publish('kept', 'new'), 'new'),
        attach: async () => {},
        acknowledge: async (_, count) => void acknowledged.push(count),
    };
    const shared = { terminals, servers: { state: async () => ({}) } };
    publish('kept');
    board.start(shared);
    const [one, two] = outlets.map((outlet) => {
        const events = [];
        outlet.connect((event) => events.push(event));
        outlet.ready();
        const services = board.add(outlet, shared);
        const terminalIds = async () => (await services.servers.state()).terminals.map(({ id }) => id);
        return { ...services, outlet, terminalIds, heard: (type) => events.filter((event) => event.type === type) };
    });
    const print = () => board.emit({ type: 'terminalOutput', output: { id: 'new', bytes: new Uint8Array(3) } });
    const edit = () => board.emit({ type: 'editRequest', terminalId: 'new', request: {} });
    return { board, one, two, acknowledged, print, edit };
}

test('a terminal, its output and its edits reach the window that opened it alone', async () => {
    const { one, two, acknowledged, print, edit } = twoWindows();
    await two.terminals.attach(await two.terminals.open('web'), SIZE);
    print();
    edit();

    expect([await one.terminalIds(), await two.terminalIds()]).toEqual([['kept'], ['new']]);
    for (const type of ['terminalOutput', 'editRequest']) {
        expect([one.heard(type).length, two.heard(type).length]).toEqual([0, 1]);
    }
    expect(acknowledged).toEqual([]);
});

test('output never waits for a page that has gone, and an edit waits for the heir', async () => {
    const { board, one, two, acknowledged, print, edit } = twoWindows();
    await two.terminals.attach(await two.terminals.open('web'), SIZE);
    two.outlet.connect(null);
    board.stopDrawing(two.outlet);
    print();
    edit();
    board.remove(two.outlet, one.outlet);
    print();

    expect(acknowledged).toEqual([Infinity, 3, 3]);
    expect(one.heard('servers').at(-1).changes.terminals).toHaveLength(2);
    expect(one.heard('editRequest')).toHaveLength(1);
});
