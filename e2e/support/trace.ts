import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { libraryFolder, programsRoot } from '../../testing/servers/programs';

const CALLS = 'trace=execve,execveat,write,writev,pwrite64,pwritev';
const STARTS_PROGRAM = /^\d+ +execve/;
/** Pipes, sockets and terminals are how a secret should travel. */
const WRITES_FILE = /^\d+ +p?write\w*\(\d+<\/(?!dev\/)/;

/** The process with this on its command line. */
export function findProcess(words: string): number {
    const commandOf = (pid: string) => {
        try {
            return readFileSync(`/proc/${pid}/cmdline`, 'utf8');
        } catch {
            return '';
        }
    };
    return Number(readdirSync('/proc').find((pid) => /^\d+$/.test(pid) && commandOf(pid).includes(words)));
}

function strace(logFile: string, args: string[], env: NodeJS.ProcessEnv) {
    const root = programsRoot(['strace']);
    const paths = { PATH: `${root}/usr/bin:${process.env.PATH}`, LD_LIBRARY_PATH: root + libraryFolder() };
    return spawn('strace', ['-f', '-v', '-y', '-s', '1000000', '-e', CALLS, '-o', logFile, ...args], {
        env: { ...env, ...paths },
    });
}

/** Starts a command as our own child, and records all that it starts or writes. The log is whole once it has closed. */
export function spawnTraced(logFile: string, command: string[], env: NodeJS.ProcessEnv) {
    return strace(logFile, ['-D', '--seccomp-bpf', ...command], env);
}

/** The same for a running process and its later children. Resolves to a way to stop. Needs root. */
export async function traceRunning(logFile: string, pid: number) {
    const tracer = strace(logFile, ['-p', String(pid)], {});
    const exited = once(tracer, 'exit');
    const words = String(await once(tracer.stderr, 'data'));
    if (!words.includes('attached')) throw new Error(words);
    return () => (tracer.kill(), exited);
}

/** Each program's arguments and environment, and all that was written to files, however briefly they lasted. */
export function readTrace(logFile: string) {
    const lines = readFileSync(logFile, 'latin1').split('\n');
    const matching = (pattern: RegExp) => lines.filter((line) => pattern.test(line)).join('\n');
    return { programs: matching(STARTS_PROGRAM), written: matching(WRITES_FILE) };
}
