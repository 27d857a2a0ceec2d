// Negotiation, session setup and connecting to a share, after MS-SMB2 2.2.3 to 2.2.10.
import { equalBytes } from '@noble/ciphers/utils.js';
import { Failure } from '../../failure';
import { joinBytes } from '../../text/bytes';
import { aligned, malformed, u16, u32, u8, utf16, zeros } from './fields';
import { CREDIT_BYTES, type Link, SERVER, type Tree } from './link';
import { COMMAND, DIALECT, FLAG, type Reply, type Request } from './messages';
import { answerChallenge, type Credentials, NTLM_GREETING } from './ntlm';
import { AES_128_CCM, type Cipher, CIPHERS, Protection } from './protection';
import { control } from './requests';
import { accepted, loginFailure, STATUS, wrongLogin } from './statuses';

const DIALECTS = Object.values(DIALECT);
const SIGNING_REQUIRED = 3;
const CAPABILITY = { largeMessages: 0x4, encryption: 0x40 };
const CAPABILITIES = CAPABILITY.largeMessages | CAPABILITY.encryption;
const CONTEXT = { integrity: 1, encryption: 2 };
const SHA_512 = 1;
const SESSION = { guestOrAnonymous: 0x3, encrypted: 0x4 };
const DISK_SHARE = 1;
const ENCRYPTED_SHARE = 0x8000;
const VALIDATE_NEGOTIATION = 0x14_0204;

export interface Terms {
    dialect: number;
    cipher: Cipher | undefined;
    /** What each side said, in the form in which a signed exchange repeats it. */
    offer: Uint8Array;
    answer: Uint8Array;
}

function context(type: number, data: Uint8Array): Uint8Array {
    return joinBytes([u16(type, data.length, 0, 0), data, zeros(aligned(data.length) - data.length)]);
}

export async function negotiate(link: Link, guid: Uint8Array, salt: Uint8Array): Promise<Terms> {
    const body = [
        u16(36, DIALECTS.length, SIGNING_REQUIRED, 0),
        u32(CAPABILITIES),
        guid,
        u32(112), // where the two contexts start
        u16(2, 0, ...DIALECTS, 0),
        context(CONTEXT.integrity, joinBytes([u16(1, salt.length, SHA_512), salt])),
        context(CONTEXT.encryption, u16(CIPHERS.length, ...CIPHERS.map(({ id }) => id))),
    ];
    const [reply] = await link.send(SERVER, { command: COMMAND.negotiate, body });
    if (reply.status !== STATUS.success) throw loginFailure(reply.status);
    const dialect = reply.u16(68);
    const maxLoad = Math.min(reply.u32(92), reply.u32(96), reply.u32(100));
    if (!DIALECTS.includes(dialect) || maxLoad < 1024) throw malformed();
    link.hasLargeMessages = dialect > DIALECT.v202 && (reply.u32(88) & CAPABILITY.largeMessages) !== 0;
    link.maxLoad = link.hasLargeMessages ? maxLoad : Math.min(maxLoad, CREDIT_BYTES);
    return {
        dialect,
        cipher: cipherOf(reply, dialect),
        offer: joinBytes([u32(CAPABILITIES), guid, u16(SIGNING_REQUIRED, DIALECTS.length, ...DIALECTS)]),
        answer: joinBytes([reply.bytes(88, 4), reply.bytes(72, 16), reply.bytes(66, 4)]),
    };
}

function cipherOf(reply: Reply, dialect: number): Cipher | undefined {
    if (dialect < DIALECT.v300) return undefined;
    if (dialect < DIALECT.v311) return reply.u32(88) & CAPABILITY.encryption ? AES_128_CCM : undefined;
    const chosen = new Map<number, number>();
    for (let left = reply.u16(70), at = reply.u32(124); left > 0; left--) {
        const [type, data] = [reply.u16(at), reply.part(at + 8, reply.u16(at + 2))];
        if (type === CONTEXT.integrity) chosen.set(type, data.u16(4));
        if (type === CONTEXT.encryption) chosen.set(type, data.u16(2));
        at += 8 + aligned(data.all.length);
    }
    if (chosen.get(CONTEXT.integrity) !== SHA_512) throw malformed();
    return CIPHERS.find(({ id }) => id === chosen.get(CONTEXT.encryption));
}

function sessionSetup(token: Uint8Array): Request {
    const body = [u16(25), u8(0, SIGNING_REQUIRED), u32(0, 0), u16(88, token.length), zeros(8), token];
    return { command: COMMAND.sessionSetup, body };
}

export async function authenticate(link: Link, { dialect, cipher }: Terms, credentials: Credentials): Promise<void> {
    const [challenge] = await link.send(SERVER, sessionSetup(NTLM_GREETING));
    if (challenge.status !== STATUS.moreProcessing) throw loginFailure(challenge.status);
    link.sessionId = challenge.bytes(40, 8);
    const { answer, sessionKey } = answerChallenge(challenge.part(challenge.u16(68), challenge.u16(70)), credentials);

    const [verdict] = await link.send(SERVER, sessionSetup(answer));
    if (verdict.status !== STATUS.success) throw loginFailure(verdict.status);
    // A server may answer a wrong name or password with a guest's session.
    if (verdict.u16(66) & SESSION.guestOrAnonymous) throw wrongLogin();
    const protection = new Protection(dialect, cipher, sessionKey, link.handshake.slice(0, -1));
    // Only 3.1.1 obliges the server to sign this one reply.
    if (dialect === DIALECT.v311 || verdict.flags & FLAG.signed) protection.verify(verdict);
    link.protection = protection;
    link.isEncrypted = (verdict.u16(66) & SESSION.encrypted) !== 0;
}

export async function connectShare(link: Link, terms: Terms, host: string, name: string): Promise<Tree> {
    const path = utf16(`\\\\${host}\\${name}`);
    const [reply] = await link.send(SERVER, { command: COMMAND.treeConnect, body: [u16(9, 0, 72, path.length), path] });
    if (reply.status === STATUS.badNetworkName) throw new Failure('not-found', `${host} has no share named “${name}”.`);
    if (reply.status === STATUS.accessDenied && !terms.cipher) {
        throw new Failure('permission-denied', `Permission denied for “${name}”. It may require SMB 3 encryption.`);
    }
    if (accepted(reply, name).bytes(66, 1)[0] !== DISK_SHARE) {
        throw new Failure('invalid-input', `“${name}” is not a share of files.`);
    }
    const tree = { id: reply.u32(36), isEncrypted: (reply.u32(68) & ENCRYPTED_SHARE) !== 0 };
    if (terms.dialect < DIALECT.v311) await validate(link, terms, tree);
    return tree;
}

/** Shows that nobody on the way has talked the two sides down to weaker terms. */
async function validate(link: Link, { dialect, offer, answer }: Terms, tree: Tree): Promise<void> {
    const [reply] = await link.send(tree, control(VALIDATE_NEGOTIATION, offer, answer.length));
    // A server from before SMB 3 does not know the request, and its refusal is signed.
    const isValid =
        reply.status === STATUS.success
            ? equalBytes(reply.bytes(reply.u32(96), reply.u32(100)), answer)
            : dialect < DIALECT.v300 && reply.status !== STATUS.accessDenied;
    if (!isValid) throw link.end('The server’s terms were changed on the way, so the connection was closed.');
}
