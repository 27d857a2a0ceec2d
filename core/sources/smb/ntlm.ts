// NTLMv2, after MS-NLMP 2.2.1 and 3.3.2.
import { hmac } from '@noble/hashes/hmac.js';
import { md5 } from '@noble/hashes/legacy.js';
import { hasBytesAt, joinBytes } from '../../text/bytes';
import { ascii, Fields, fileTime, malformed, u16, u32, u8, utf16, zeros } from './fields';
import { loadMd4 } from './loadCrypto.cjs';

const SIGNATURE = ascii('NTLMSSP\0');
/** Unicode, request target, sign, NTLM, always sign, extended session security, target info, version, 128 bits. */
const FLAGS = 0x2288_8215;
const VERSION = u8(0, 0, 0, 0, 0, 0, 0, 15);
const PAIR = { end: 0, flags: 6, time: 7, target: 9 };
const HAS_MIC = 2;
const MIC_OFFSET = 72;
const PAYLOAD_OFFSET = 88;

export const NTLM_GREETING = joinBytes([SIGNATURE, u32(1, FLAGS), zeros(16), VERSION]);

export interface Credentials {
    host: string;
    username: string;
    password: string;
    /** Eight random bytes. */
    nonce: Uint8Array;
}

const mac = (key: Uint8Array, ...parts: Uint8Array[]): Uint8Array => hmac(md5, key, joinBytes(parts));

/** `name@example.com` goes whole, as a principal name: its first half need not be the account's name. */
function accountOf(username: string): { name: string; domain: string } {
    const match = /^([^\\]*)\\(.*)$/.exec(username);
    if (match) return { domain: match[1]!, name: match[2]! };
    const [, name = username, domain = ''] = /^(.+)@([^@.]+)$/.exec(username) ?? [];
    return { name, domain };
}

/** Letter for letter, as Windows does it: “ß” stays. */
function upperCase(text: string): string {
    return text.replace(/[^]/g, (letter) => (letter.toUpperCase().length === 1 ? letter.toUpperCase() : letter));
}

function pairsOf(challenge: Fields): Map<number, Uint8Array> {
    const info = challenge.part(challenge.u32(44), challenge.u16(40));
    const pairs = new Map<number, Uint8Array>();
    for (let at = 0; info.all.length > 0 && info.u16(at) !== PAIR.end; at += 4 + info.u16(at + 2)) {
        pairs.set(info.u16(at), info.bytes(at + 4, info.u16(at + 2)));
    }
    return pairs;
}

export function answerChallenge(
    challenge: Fields,
    { host, username, password, nonce }: Credentials,
): { answer: Uint8Array; sessionKey: Uint8Array } {
    if (!hasBytesAt(challenge.all, 0, SIGNATURE) || challenge.u32(8) !== 2) throw malformed();
    const pairs = pairsOf(challenge);
    pairs.set(PAIR.flags, u32((new Fields(pairs.get(PAIR.flags) ?? zeros(4)).u32(0) | HAS_MIC) >>> 0));
    pairs.set(PAIR.target, utf16(`cifs/${host}`));
    const info = [...pairs].flatMap(([id, value]) => [u16(id, value.length), value]);
    const time = new Fields(pairs.get(PAIR.time) ?? fileTime(Date.now())).bytes(0, 8);
    const blob = joinBytes([u8(1, 1), zeros(6), time, nonce, zeros(4), ...info, u16(PAIR.end, 0), zeros(4)]);

    const { name, domain } = accountOf(username);
    const key = mac(Uint8Array.from(loadMd4().array(utf16(password))), utf16(upperCase(name) + domain));
    const proof = mac(key, challenge.bytes(24, 8), blob);
    const sessionKey = mac(key, proof);

    // The LM response, which stays blank; the NT response; the account; no workstation and no exchanged key.
    const payload = [zeros(24), joinBytes([proof, blob]), utf16(domain), utf16(name), zeros(0), zeros(0)];
    let end = PAYLOAD_OFFSET;
    const places = payload.flatMap(({ length }) => [u16(length, length), u32((end += length) - length)]);
    const flags = u32(FLAGS & challenge.u32(20));
    const answer = joinBytes([SIGNATURE, u32(3), ...places, flags, VERSION, zeros(16), ...payload]);
    answer.set(mac(sessionKey, NTLM_GREETING, challenge.all, answer), MIC_OFFSET);
    return { answer, sessionKey };
}
