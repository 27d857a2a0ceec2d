import { isServerUrl, parsePort, type PartialAddress, type ServerUrl, splitAddress, splitUrl } from './address';
import { addressSchema } from './connection';
import { splitWords } from './words';

export interface PastedAddress extends PartialAddress, Pick<ServerUrl, 'path'> {
    keyFile?: string;
    /** The command named a jump host or a proxy. */
    indirect?: boolean;
}

/** Any flags, then an option of ssh(1) that takes a value, with the value if it is attached. */
const VALUED_OPTION = /^-[46AaCfGgKkMNnqsTtVvXxYy]*([BbcDEeFIiJLlmOoPpQRSWw])(.*)$/;
const WINDOWS_PATH = /^\\\\([^\\]+)(\\.*)?$/;
const LONG_NAMES: Record<string, string> = {
    port: 'p',
    user: 'l',
    identityfile: 'i',
    proxyjump: 'J',
    proxycommand: 'J',
};

function readCommand(words: string[]): PastedAddress {
    const options = new Map<string, string>();
    let destination: PartialAddress | undefined;
    for (let word = words.shift(); word !== undefined; word = words.shift()) {
        const [, letter, attached] = VALUED_OPTION.exec(word) ?? [];
        if (letter) {
            const value = attached || (words.shift() ?? '');
            const [, name = '', setting = value] = (letter === 'o' && /^(\w+)[=\s]+(.*)$/.exec(value)) || [];
            const option = LONG_NAMES[name.toLowerCase()] ?? letter;
            if (!options.has(option)) options.set(option, setting);
        } else if (!word.startsWith('-')) {
            // What follows the destination is a command for the server.
            if (destination !== undefined) break;
            destination = splitAddress(word);
            // As in ssh, the first value given wins.
            if (destination.username && !options.has('l')) options.set('l', destination.username);
            if (destination.port && !options.has('p')) options.set('p', `${destination.port}`);
        }
    }
    const [port, username, keyFile, jump] = ['p', 'l', 'i', 'J'].map((letter) => options.get(letter));
    return {
        ...(destination ?? { host: '' }),
        ...(port && { port: parsePort(port) }),
        ...(username && { username }),
        ...(keyFile && { keyFile }),
        ...(jump && jump !== 'none' && { indirect: true }),
    };
}

function readAddress(text: string): PastedAddress {
    const [, host, path] = WINDOWS_PATH.exec(text) ?? [];
    if (host) return { type: 'SMB', host, ...(path && { path: path.replaceAll('\\', '/') }) };
    if (!isServerUrl(text)) return splitAddress(text);
    const { server, ...rest } = splitUrl(text);
    return { ...server, ...rest };
}

/** Reads `user@host:port`, an address with a scheme, `\\host\share` or an `ssh` command. Null for anything else. */
export function readPastedAddress(text: string): PastedAddress | null {
    const command = /^(?:\$\s+)?ssh\s+(.*)$/s.exec(text.trim())?.[1];
    try {
        const address = command ? readCommand(splitWords(command.replace(/\\\s*\n/g, ' '))) : readAddress(text.trim());
        const { data: trimmed } = addressSchema.partial().safeParse(address);
        const plausible = trimmed && (command || address.type === 'SMB' || !/\s/.test(text.trim()));
        return plausible ? { ...address, ...trimmed } : null;
    } catch {
        return null;
    }
}
