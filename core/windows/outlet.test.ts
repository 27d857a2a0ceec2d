import { expect, test } from 'vitest';
import { Outlet } from './outlet';

test.each([
    [['Settings.'], 'Settings.'],
    [['Settings.', 'Tabs.', 'Tabs.'], 'Settings.\nTabs.'],
    [['A.', 'B.', 'C.', 'D.', 'E.'], 'A.\nB.\nC.\nAnd 2 more.'],
])('the problems %j of a start are told together, and nothing takes their place', (problems, message) => {
    const outlet = new Outlet();
    const told = [];
    for (const problem of problems) outlet.emit({ type: 'problem', message: problem });
    outlet.emit({ type: 'notice', message: 'Moved.' });
    outlet.connect((event) => told.push(event));
    outlet.ready();
    expect(told).toEqual([
        { type: 'notice', message: 'Moved.' },
        { type: 'problem', message },
    ]);
});
