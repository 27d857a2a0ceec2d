import { execFile } from 'node:child_process';
import { toRaw } from './rawPaths';

const CODES_BY_MESSAGE = {
    'No space left on device': 'ENOSPC',
    'quota exceeded': 'EDQUOT',
    'Permission denied': 'EACCES',
    'Operation not permitted': 'EPERM',
    'Read-only file system': 'EROFS',
    'No such file or directory': 'ENOENT',
};

/**
 * Runs a system tool on absolute paths, for what Node cannot do: ACLs and extended attributes.
 * The paths go through `xargs`, since Node can pass only UTF-8 as an argument. No shell sees them.
 */
export function runTool(command: string[], paths: string[]): Promise<string> {
    return new Promise((resolve, reject) => {
        const options = { env: { ...process.env, LC_ALL: 'C' } };
        const { stdin } = execFile('xargs', ['-0', ...command], options, (error, stdout, stderr) => {
            if (!error) return resolve(stdout);
            const cause = stderr.split('\n')[0]?.split(': ').at(-1) || error.message;
            const known = Object.entries(CODES_BY_MESSAGE).find(([words]) => cause.endsWith(words));
            reject(Object.assign(new Error(cause), { code: known?.[1] ?? 'EIO' }));
        });
        // A tool that cannot start is reported above.
        stdin?.on('error', () => {});
        stdin?.end(Buffer.concat(paths.flatMap((path) => [Buffer.from(toRaw(path)), Buffer.of(0)])));
    });
}
