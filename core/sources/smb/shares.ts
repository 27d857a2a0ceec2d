import { Failure } from '../../failure';
import type { Link, Tree } from './link';
import type { Reply, Request } from './messages';
import { handleOf } from './replies';
import { CHAINED, close, create, type Handle, type Purpose } from './requests';
import { accepted } from './statuses';

/** These would name another file, a stream or a pattern. */
const FORBIDDEN = /[\\:*?"<>|]|[^ -\uffff]/;
const MAX_PATH_LENGTH = 32_000;

export function splitPath(path: string): { share: string; name: string } {
    const refusal = (reason: string): Failure => new Failure('invalid-input', `On an SMB share, ${reason}.`);
    const [share, ...names] = path.split('/').filter(Boolean);
    if (share === undefined) {
        throw new Failure('invalid-input', 'Put the share’s name in the connection’s start path, as in “/share”.');
    }
    const letter = FORBIDDEN.exec(path)?.[0];
    if (letter) throw refusal(`a name cannot contain ${letter < ' ' ? 'a control character' : `“${letter}”`}`);
    if (names.some((name) => /[ .]$/.test(name))) throw refusal('a name cannot end with a space or a dot');
    if (path.length > MAX_PATH_LENGTH) throw refusal('a path cannot be this long');
    return { share, name: names.join('\\') };
}

/** A path on a connected share. */
export class Target {
    constructor(
        private readonly shares: Shares,
        readonly tree: Tree,
        readonly path: string,
        private readonly name: string,
    ) {}

    get pieceBytes(): number {
        return this.shares.link.pieceBytes;
    }

    send<Chain extends Request[]>(...chain: Chain): Promise<{ [Index in keyof Chain]: Reply }> {
        return this.shares.link.send(this.tree, ...chain);
    }

    /** Opens it and makes the requests, in one round trip. The caller judges their replies and closes the handle. */
    async open<Chain extends Request[]>(
        purpose: Purpose,
        ...chain: Chain
    ): Promise<{ handle: Handle; opened: Reply; replies: { [Index in keyof Chain]: Reply } }> {
        const [opened, ...replies] = await this.send<[Request, ...Request[]]>(create(this.name, purpose), ...chain);
        const handle = handleOf(accepted(opened, this.path));
        return { handle, opened, replies: replies as { [Index in keyof Chain]: Reply } };
    }

    /** Opens it, makes one request and closes it, in one round trip. The caller judges the reply. */
    async visit(purpose: Purpose, request: Request): Promise<Reply> {
        const { handle, replies } = await this.open(purpose, request, close(CHAINED));
        // Some servers fail the rest of a chain along with one request.
        if (replies[1].status) await this.release(handle);
        return replies[0];
    }

    /** Closes a handle. It never rejects, so nobody need wait for it. */
    release(handle: Handle): Promise<unknown> {
        const closed = this.send(close(handle)).catch(() => {});
        this.shares.released = this.shares.released.then(() => closed);
        return closed;
    }
}

/** Connects to each share when a path first leads there. */
export class Shares {
    /** An open handle can stop a rename or a removal, so those wait for this. */
    released: Promise<unknown> = Promise.resolve();
    private readonly trees = new Map<string, Promise<Tree>>();

    constructor(
        readonly link: Link,
        private readonly connect: (share: string) => Promise<Tree>,
    ) {}

    async at(path: string): Promise<Target> {
        const { share, name } = splitPath(path);
        const key = share.toLowerCase();
        let tree = this.trees.get(key);
        if (!tree) {
            this.trees.set(key, (tree = this.connect(share)));
            tree.catch(() => this.trees.delete(key));
        }
        return new Target(this, await tree, path, name);
    }
}
