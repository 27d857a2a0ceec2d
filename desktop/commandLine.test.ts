import { execFileSync } from 'node:child_process';
import { mkdtempSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { readCommandLine } from './commandLine';

const cwd = realpathSync(mkdtempSync(path.join(tmpdir(), 'text-editor-')));
afterAll(() => rmSync(cwd, { recursive: true }));
writeFileSync(`${cwd}/a.txt`, '');
writeFileSync(`${cwd}/locked.txt`, '', { mode: 0 });
symlinkSync('loop', `${cwd}/loop`);
execFileSync('mkfifo', [`${cwd}/pipe`]);

test.each([
    ['missing/a.txt:3', `Cannot open missing/a.txt:3: there is no folder ${cwd}/missing.`],
    ['missing/', `there is no folder ${cwd}/missing.`],
    ['a.txt/', `there is no folder ${cwd}/a.txt.`],
    ['a.txt/b.txt', `there is no folder ${cwd}/a.txt.`],
    ['pipe', 'Cannot open pipe: it is a device, a pipe or a socket, not a file.'],
    ['loop', 'Cannot open loop: too many symbolic links encountered.'],
    ['n'.repeat(300), 'name too long.'],
    ['', 'Cannot open an empty name. Give a file'],
    ['-', 'Cannot open standard input. Give a file'],
    ['https://site.example/', 'Cannot open https:// addresses. Give a file'],
    ['ssh://', 'Cannot open this address as ssh://user@host[:port].'],
    ['ssh://me@site.example:99999', '65535'],
    ['ssh://me@site.example/etc', 'Nothing may follow the host and port.'],
    ['sftp://me@site.example/100%', 'Write a percent sign as %25.'],
])('the target %j is refused with its cause', async (target, message) => {
    await expect(readCommandLine([target], cwd)).rejects.toThrow(message);
});

test.skipIf(userInfo().uid === 0)('a file that may not be read is refused', async () => {
    await expect(readCommandLine(['locked.txt'], cwd)).rejects.toThrow('Cannot open locked.txt: permission denied.');
});
