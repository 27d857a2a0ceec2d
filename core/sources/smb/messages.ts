// The header of MS-SMB2 2.2.1, and chains of messages. Offsets in a message count from the start of its header.
import { hasBytesAt, joinBytes } from '../../text/bytes';
import { aligned, Fields, malformed, u16, u32, u64, u8, zeros } from './fields';

export const DIALECT = { v202: 0x202, v210: 0x210, v300: 0x300, v302: 0x302, v311: 0x311 };
export const COMMAND = {
    negotiate: 0,
    sessionSetup: 1,
    treeConnect: 3,
    create: 5,
    close: 6,
    read: 8,
    write: 9,
    lock: 10,
    control: 11,
    echo: 13,
    list: 14,
    query: 16,
    set: 17,
};
export const FLAG = { reply: 1, async: 2, related: 4, signed: 8 };
const HEADER_BYTES = 64;
export const SIGNATURE_OFFSET = 48;

const PROTOCOL = u8(0xfe, 0x53, 0x4d, 0x42);

export interface Request {
    command: number;
    body: Uint8Array[];
    /** The bytes of content that it carries or asks for, which decide its cost in credits. */
    load?: number;
}

export interface Header {
    id: number;
    flags: number;
    charge: number;
    creditsWanted: number;
    treeId: number;
    sessionId: Uint8Array;
}

export class Reply extends Fields {
    readonly status = this.u32(8);
    readonly command = this.u16(12);
    readonly credits = this.u16(14);
    readonly flags = this.u32(16);
    readonly id = this.u64(24);
}

export function encodeRequest({ command, body }: Request, header: Header, isLast: boolean): Uint8Array {
    const length = body.reduce((sum, part) => sum + part.length, HEADER_BYTES);
    return joinBytes([
        PROTOCOL,
        u16(HEADER_BYTES, header.charge, 0, 0, command, header.creditsWanted),
        u32(header.flags, isLast ? 0 : aligned(length)),
        u64(header.id),
        u32(0, header.treeId),
        header.sessionId,
        zeros(16),
        ...body,
        zeros(isLast ? 0 : aligned(length) - length),
    ]);
}

export function repliesIn(frame: Uint8Array): Reply[] {
    const replies: Reply[] = [];
    for (let rest = new Fields(frame); ;) {
        const next = rest.u32(20);
        const reply = new Reply(rest.bytes(0, next || undefined));
        const isWhole = reply.all.length >= HEADER_BYTES + 2 && reply.u16(4) === HEADER_BYTES && next % 8 === 0;
        if (!isWhole || !hasBytesAt(reply.all, 0, PROTOCOL) || !(reply.flags & FLAG.reply)) throw malformed();
        replies.push(reply);
        if (!next) return replies;
        rest = rest.part(next);
    }
}
