import { checked, connectionFormSchema } from '../connections/connection';
import type { ConnectionBook } from '../connections/connectionService';
import type { KeyRing } from '../keys/keyService';
import type { Platform } from '../platform';
import type { Publish } from '../serversState';
import type { AskSudoPassword } from '../sources/serverCommands';
import { Attempt } from './attempt';
import { createLinks } from './createLinks';
import type { Links } from './link';
import { LoginPool } from './loginPool';
import type { LoginService } from './loginService';
import { Pins } from './pins';
import { Prompts } from './prompts';
import { routeOf } from './route';
import { TIMING, type Timing } from './timing';

export interface LoginContext {
    platform: Pick<Platform, 'network' | 'hostKeys' | 'randomId'>;
    book: ConnectionBook;
    keyRing: KeyRing;
    publish: Publish;
    report(message: string): void;
    timing?: Partial<Timing>;
}

export interface Logins {
    service: LoginService;
    links: Links;
    askSudoPassword(connectionId: string): AskSudoPassword;
}

export function createLogins(context: LoginContext): Logins {
    const { platform, book, keyRing, publish, report } = context;
    const randomId = (): string => platform.randomId();
    const pins = new Pins({ store: platform.hostKeys, randomId, report });
    const prompts = new Prompts(publish, randomId);
    const timing = { ...TIMING, ...context.timing };
    const pool = new LoginPool({ network: platform.network, keyRing, pins, prompts, timing, report }, book, publish);
    const lastTests = new Map<string | undefined, Attempt>();

    const service: LoginService = {
        answer: (id, answer) => prompts.answer(id, answer),
        async test({ id, form, password }, asker) {
            const fields = checked(connectionFormSchema, form);
            lastTests.get(asker)?.cancel();
            const attempt = new Attempt(fields, true);
            lastTests.set(asker, attempt);
            try {
                await pool.tryOut(routeOf(book, id, fields), attempt, password);
                return { ok: true };
            } catch (error) {
                const { server, step, message } = attempt.failure(error);
                return { ok: false, server, step, message };
            }
        },
        cancelTest: async (asker) => lastTests.get(asker)?.cancel(),
        pinnedHosts: () => pins.all(),
        forgetHost: (host, port) => pins.set({ host, port }, null),
        checkLinks: async () => pool.check(),
    };
    return {
        service,
        links: createLinks(pool, book, prompts),
        askSudoPassword: (connectionId) => async (refused) => prompts.askSudoPassword(book.get(connectionId), refused),
    };
}
