import type { Turn } from './turns';

// A command is read off the screen with its prompt, so these look for words anywhere in it. A false alarm only asks.

/** Programs that work on another host, in another file system or as another user. */
const GOES_AWAY =
    /(?:^|[\s;&|(]|bin\/)(?:ssh|sshpass|mosh|sftp|telnet|su|tmux|screen|byobu|zellij|docker(?:-compose)?|podman|kubectl|lxc|incus|chroot|nsenter|machinectl|vagrant|ansible|(?:sudo|doas)(?: -u \S+)? (?:-[a-zA-Z]*[is]|--login|--shell|\w*sh))(?=[\s;&|)]|$)/;

/** Programs and options that print names from a folder other than the shell's. */
const NAMES_ELSEWHERE =
    /\s(?:(?:tree|eza|exa|lsd|dir|vdir)(?: -\S+)* [^\s-]|(?:tar|unzip|rsync|diff) |git (?:diff|show|log)\b|(?:make|git|env|ninja|go)\b[^;&|]* -C|--(?:directory|prefix|cwd|chdir|workspace)\b)/;

const CHANGES_FOLDER = /(?:^|[\s;&|(])(?:cd|pushd|popd)(?=[\s;&|)]|$)/;
const SEPARATOR = /[;&|]/;

/** Whether the command stayed on this host, as this user. One that is typed into may be a shell under any name. */
export function staysHere({ command, linesEntered }: Turn, firstLine = ''): boolean {
    const passwords = firstLine.startsWith('[sudo] ') ? 1 : 0;
    return command !== '' && !GOES_AWAY.test(command ?? '') && linesEntered <= 1 + passwords;
}

/** The folder in which the command's relative names start. */
export function folderOf({ command, folder, endFolder }: Turn): { folder: string; certain: boolean } {
    const [before = '', after, ...more] = (command ?? '').split(CHANGES_FOLDER);
    const plain = !NAMES_ELSEWHERE.test(command ?? '') && more.length === 0;
    if (after === undefined) return { folder, certain: plain && (endFolder ?? folder) === folder };
    if (!SEPARATOR.test(after)) return { folder, certain: plain };
    const movedFirst = !SEPARATOR.test(before) && endFolder !== folder;
    return { folder: endFolder ?? folder, certain: plain && movedFirst };
}
