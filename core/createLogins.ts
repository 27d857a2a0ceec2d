import { checked, connectionFormSchema } from './connections/connection';
import type { ConnectionBook } from './connections/connectionService';
import { usesSsh } from './connections/protocols';
import type { KeyRing } from './keys/keyService';
import type { Platform } from './platform';
import type { Publish } from './serversState';
import type { FileLogin } from './sources/fileServer/fileLogin';
import { checkShare, type FileLoginTools, logInToFiles } from './sources/fileServer/logInToFiles';
import { openFtp } from './sources/ftp/openFtp';
import type { AskSudoPassword } from './sources/serverCommands';
import { openSmb } from './sources/smb/openSmb';
import { Attempt } from './ssh/attempt';
import { createLinks } from './ssh/createLinks';
import type { Links } from './ssh/link';
import { logIn } from './ssh/logIn';
import { LoginPool } from './ssh/loginPool';
import type { LoginService } from './ssh/loginService';
import { Pins } from './ssh/pins';
import { Prompts } from './ssh/prompts';
import { routeOf } from './ssh/route';
import type { Session } from './ssh/session';
import { TIMING, type Timing } from './ssh/timing';

export interface LoginContext {
    platform: Pick<Platform, 'network' | 'secure' | 'hostKeys' | 'randomId' | 'randomBytes'>;
    book: ConnectionBook;
    keyRing: KeyRing;
    publish: Publish;
    report(message: string): void;
    timing?: Partial<Timing>;
    clients?: FileLoginTools['clients'];
}

export interface Logins {
    service: LoginService;
    links: Links;
    /** Those of FTP, FTPS and SMB connections. */
    fileLinks: Links<FileLogin>;
    askSudoPassword(connectionId: string): AskSudoPassword;
}

export function createLogins(context: LoginContext): Logins {
    const { platform, book, keyRing, publish, report, clients = { ftp: openFtp, smb: openSmb } } = context;
    const randomId = (): string => platform.randomId();
    const pins = new Pins({ store: platform.hostKeys, randomId, report });
    const prompts = new Prompts(publish, randomId);
    const timing = { ...TIMING, ...context.timing };
    const { network, secure, randomBytes } = platform;
    const tools = { network, secure, randomBytes, clients, keyRing, pins, prompts, timing, report };
    const count = (): void => publish({ openLinks: pool.openLinks + filePool.openLinks });
    const pool = new LoginPool<Session>(
        { serves: usesSsh, logIn: (...how) => logIn(tools, ...how) },
        timing,
        book,
        count,
    );
    const filePool = new LoginPool<FileLogin>(
        {
            serves: (form) => !usesSsh(form),
            logIn: (attempt, sources) => logInToFiles(tools, attempt, sources),
            examine: checkShare,
        },
        timing,
        book,
        count,
    );
    const lastTests = new Map<string | undefined, Attempt>();

    const service: LoginService = {
        answer: (id, answer) => prompts.answer(id, answer),
        async test({ id, form, password }, asker) {
            const fields = checked(connectionFormSchema, form);
            lastTests.get(asker)?.cancel();
            const attempt = new Attempt(fields, true);
            lastTests.set(asker, attempt);
            try {
                await (usesSsh(fields) ? pool : filePool).tryOut(routeOf(book, id, fields), attempt, password);
                return { ok: true };
            } catch (error) {
                const { server, step, message } = attempt.failure(error);
                return { ok: false, server, step, message };
            }
        },
        cancelTest: async (asker) => lastTests.get(asker)?.cancel(),
        pinnedHosts: () => pins.all(),
        forgetHost: (host, port) => pins.set({ host, port }, null),
        checkLinks: async () => [pool, filePool].forEach((each) => each.check()),
    };
    return {
        service,
        links: createLinks(pool, book, prompts),
        fileLinks: createLinks(filePool, book, prompts),
        askSudoPassword: (connectionId) => async (refused) => prompts.askSudoPassword(book.get(connectionId), refused),
    };
}
