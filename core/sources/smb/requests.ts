// The requests on files, after MS-SMB2 2.2.13 to 2.2.39 and MS-FSCC 2.4. Each body starts with its fixed size.
import { joinBytes } from '../../text/bytes';
import { u16, u32, u64, u8, utf16, zeros } from './fields';
import { COMMAND, type Request } from './messages';

export type Handle = Uint8Array;

/** In a chain, the file that its first request opens. */
export const CHAINED: Handle = zeros(16).fill(0xff);

const ACCESS = { read: 0x1, write: 0x2, attributes: 0x80, delete: 0x1_0000, readAcl: 0x2_0000, most: 0x200_0000 };
const SHARING = { read: 0x1, all: 0x7 };
const DISPOSITION = { existing: 1, new: 2 };
const OPTION = { folder: 0x1, writeThrough: 0x2, file: 0x40, linkItself: 0x20_0000 };
const INFO = { file: 1, security: 3 };
const FILE_INFO = { rename: 10, deletion: 13, length: 20, entriesWithIds: 38 };
const DACL = 4;
const IMPERSONATION = 2;
const WITH_FACTS = 1;
const EXCLUSIVE_AT_ONCE = 0x12;

/** Each purpose of opening, as its access, what others may do meanwhile, disposition and options. */
const PURPOSES = {
    look: [0, SHARING.all, DISPOSITION.existing, 0],
    list: [ACCESS.read, SHARING.all, DISPOSITION.existing, OPTION.folder],
    read: [ACCESS.read, SHARING.all, DISPOSITION.existing, OPTION.file],
    readAcl: [ACCESS.readAcl, SHARING.all, DISPOSITION.existing, 0],
    overwrite: [ACCESS.write, SHARING.read, DISPOSITION.existing, OPTION.file | OPTION.writeThrough],
    unlink: [ACCESS.delete, SHARING.all, DISPOSITION.existing, OPTION.linkItself],
    newFile: [ACCESS.write | ACCESS.most, SHARING.all, DISPOSITION.new, OPTION.file],
    newFolder: [ACCESS.most, SHARING.all, DISPOSITION.new, OPTION.folder],
} as const;

export type Purpose = keyof typeof PURPOSES;

export const ECHO: Request = { command: COMMAND.echo, body: [u16(4, 0)] };

export function create(name: string, purpose: Purpose): Request {
    const [access, ...rest] = PURPOSES[purpose];
    const text = utf16(name);
    const fixed = [u16(57, 0), u32(IMPERSONATION), zeros(16), u32(access | ACCESS.attributes, 0, ...rest)];
    return { command: COMMAND.create, body: [...fixed, u16(120, text.length), zeros(8), text, zeros(2)] };
}

export function close(handle: Handle): Request {
    return { command: COMMAND.close, body: [u16(24, WITH_FACTS, 0, 0), handle] };
}

export function read(handle: Handle, position: number, length: number): Request {
    return { command: COMMAND.read, body: [u16(49, 80), u32(length), u64(position), handle, zeros(17)], load: length };
}

export function write(handle: Handle, position: number, bytes: Uint8Array): Request {
    const body = [u16(49, 112), u32(bytes.length), u64(position), handle, zeros(16), bytes];
    return { command: COMMAND.write, body, load: bytes.length };
}

/** Lasts until the file is closed. */
export function lockAll(handle: Handle): Request {
    return { command: COMMAND.lock, body: [u16(48, 1, 0, 0), handle, u64(0, 2 ** 52), u32(EXCLUSIVE_AT_ONCE, 0)] };
}

export function nextEntries(handle: Handle, length: number): Request {
    const body = [u16(33), u8(FILE_INFO.entriesWithIds, 0), u32(0), handle, u16(96, 2), u32(length), utf16('*')];
    return { command: COMMAND.list, body, load: length };
}

/** A file system control that names no file. */
export function control(code: number, input: Uint8Array, outputLength: number): Request {
    const body = [u16(57, 0), u32(code), CHAINED, u32(120, input.length, 0, 0, 0, outputLength, 1, 0), input];
    return { command: COMMAND.control, body };
}

export function getAcl(handle: Handle): Request {
    const body = [u16(41), u8(INFO.security, 0), u32(0xffff, 0, 0, DACL, 0), handle, zeros(1)];
    return { command: COMMAND.query, body };
}

function set(handle: Handle, type: number, kind: number, value: Uint8Array, parts = 0): Request {
    return { command: COMMAND.set, body: [u16(33), u8(type, kind), u32(value.length, 96, parts), handle, value] };
}

export const setAcl = (handle: Handle, acl: Uint8Array): Request => set(handle, INFO.security, 0, acl, DACL);
export const setLength = (handle: Handle, size: number): Request => set(handle, INFO.file, FILE_INFO.length, u64(size));
export const setDeleted = (handle: Handle): Request => set(handle, INFO.file, FILE_INFO.deletion, u8(1));

/** Never replaces anything. */
export function setName(handle: Handle, name: string): Request {
    const text = utf16(name);
    // Windows refuses a value shorter than 24 bytes.
    return set(handle, INFO.file, FILE_INFO.rename, joinBytes([zeros(16), u32(text.length), text, zeros(4)]));
}
