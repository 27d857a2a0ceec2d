import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

/** Runs `ending` in a process whose flush takes a moment, and then does `flushed`. */
function endWith(ending: string, flushed = `console.log('flushed')`) {
    const script = `
        import { setTimeout as wait } from 'node:timers/promises';
        import { flushBeforeExit } from './shutdown.ts';
        flushBeforeExit(() => wait(200).then(() => { ${flushed} }));
        setInterval(() => {}, 1000);
        ${ending}`;
    const args = ['--import', 'tsx', '--input-type=module', '--eval', script];
    return spawnSync(process.execPath, args, { cwd: import.meta.dirname, encoding: 'utf8' });
}

const ERROR = `Object.assign(new Error('Out of the blue'), { password: 'secret' })`;

test.each([`setInterval(() => { throw ${ERROR} }, 10)`, `Promise.reject(${ERROR})`])(
    'an uncaught error ends the host after the flush, with a message: %s',
    (ending) => {
        const { status, stdout, stderr } = endWith(ending);
        expect([status, stdout]).toEqual([1, 'flushed\n']);
        expect(stderr.match(/Out of the blue/g)).toHaveLength(1);
        expect(stderr).toMatch(/text-editor: Stopped by the error above. Unsaved text is back at the next start.\n$/);
        expect(stderr).not.toContain('secret');
    },
);

test('a flush that fails is not passed off as done', () => {
    const { status, stderr } = endWith(`Promise.reject(${ERROR})`, `throw new Error('The disk is full.')`);
    expect(status).toBe(1);
    expect(stderr).toMatch(/text-editor: The disk is full.\n$/);
});

test('a second Ctrl+C does not cut the flush short', () => {
    const ending = `setInterval(() => process.kill(process.pid, 'SIGINT'), 20)`;
    expect(endWith(ending)).toMatchObject({ status: 0, stdout: 'flushed\n', stderr: '' });
});
