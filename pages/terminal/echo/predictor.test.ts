import { Terminal } from '@xterm/headless';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readCursorLine } from './cursorLine';
import { Predictor } from './predictor';

const LINE_EDITOR = '\x1b[?2004h';

/** A terminal on a link with a clock of its own. `everShown` collects all that was drawn. */
class Session {
    readonly terminal = new Terminal({ cols: 40, rows: 10, allowProposedApi: true });
    readonly predictor = new Predictor(readCursorLine(this.terminal));
    now = 0;
    everShown = '';

    constructor(readonly roundTrip: number) {}

    get shown() {
        return this.predictor.guesses.join('');
    }

    type(...inputs: string[]) {
        for (const input of inputs) {
            this.predictor.typed(input, this.now);
            this.everShown += this.shown;
        }
    }

    wait(ms: number) {
        this.predictor.expire((this.now += ms));
    }

    async receive(output: string, after = this.roundTrip) {
        this.wait(after);
        await new Promise<void>((resolve) => this.terminal.write(output, resolve));
        this.predictor.observe(readCursorLine(this.terminal), this.now);
        this.everShown += this.shown;
    }

    async echo(text: string) {
        for (const character of text) {
            this.type(character);
            await this.receive(character);
        }
        this.everShown = '';
    }
}

async function atPrompt(typed = 'su', { roundTrip = 100, prompt = `${LINE_EDITOR}me@box:~$ ` } = {}) {
    const session = new Session(roundTrip);
    await session.receive(prompt);
    await session.echo(typed);
    return session;
}

async function afterCommand(output: string) {
    const session = await atPrompt();
    session.type('\r');
    await session.receive(`\x1b[?2004l\r\n${output}`);
    return session;
}

describe('typing', () => {
    test('shows characters from the first echo on, each until its own echo', async () => {
        const session = await atPrompt('');
        session.type('l', 's');
        expect(session.shown).toBe('');
        await session.receive('l');
        session.type(' ', '-', 'a');
        expect(session.shown).toBe('s -a');
        await session.receive('s -');
        expect(session.shown).toBe('a');
        await session.receive('a');
        expect(session.shown).toBe('');
    });

    test('shows nothing on a fast link, and follows the link as it changes', async () => {
        const session = await atPrompt('ls', { roundTrip: 3 });
        session.type('a');
        expect(session.shown).toBe('');
        await session.receive('a', 200);
        session.type('b');
        expect(session.shown).toBe('b');
    });

    test('follows wide characters, and words from a composing keyboard', async () => {
        const session = await atPrompt('日');
        session.type('本語', 'é');
        await session.receive('本');
        expect(session.shown).toBe('語é');
    });

    test('Backspace takes back a guess, and prediction resumes after the next echo', async () => {
        const session = await atPrompt();
        session.type('d', 'p', '\x7f');
        expect(session.shown).toBe('d');
        await session.receive('dp\b\x1b[K');
        await session.echo('o');
        session.type(' ');
        expect(session.shown).toBe(' ');
    });

    test('resumes in the midst of fast typing after a surprise', async () => {
        const session = await atPrompt();
        session.type('a', 'b');
        await session.receive('\r\nnews\r\n$ su', 10);
        expect(session.shown).toBe('');
        session.type('c', 'd');
        await session.receive('ab', 90);
        await session.receive('c', 10);
        expect(session.shown).toBe('d');
    });

    test('goes on in a line that wraps', async () => {
        const session = await atPrompt('abcdefghij'.repeat(4));
        session.type('z');
        expect(session.shown).toBe('z');
    });

    test('takes back guesses that get no echo', async () => {
        const session = await atPrompt();
        session.type('d');
        session.wait(500);
        session.type('o');
        expect(session.shown).toBe('');
    });

    test('predicts in vim’s insert mode, but not when `l` moves over an l', async () => {
        const session = await afterCommand(`${LINE_EDITOR}\x1b[?1049h\x1b[Hall\r\n~\x1b[H`);
        session.type('i');
        await session.echo('ca');
        session.type('t');
        expect(session.shown).toBe('t');
        await session.receive('tall\x1b[4G');
        session.everShown = '';
        session.type('\x1b');
        await session.receive('\x1b[5G');
        session.type('l');
        await session.receive('\x1b[C');
        session.type('j', 'k');
        expect(session.everShown).toBe('');
    });
});

describe('a password is not shown', () => {
    test.each(['\r', '\n', '\t', '\x04', '\x1b[A', '\x1b[200~su\x1b[201~', 'do ls\r'])('after %j', async (key) => {
        const session = await atPrompt();
        session.type(key, ...'hunter2');
        expect(session.everShown).toBe('');
    });

    test('when the command’s own echo, still on its way, matches it', async () => {
        const session = await afterCommand('$ ');
        session.type(...'su\rsuper');
        await session.receive('s');
        await session.receive('u', 0);
        expect(session.everShown).toBe('');
    });

    test.each(['*', '•'])('at a prompt that answers with %s, even if it starts so', async (mask) => {
        const session = await afterCommand('Kennwort: ');
        for (const character of `${mask}${mask}hunter2`) {
            session.type(character);
            await session.receive(mask);
        }
        expect(session.everShown).toBe('');
    });

    test('at a prompt that reveals its characters for a moment', async () => {
        const session = await afterCommand('Enter PIN: ');
        await session.echo('12');
        session.type('3');
        expect(session.everShown).toBe('');
    });

    test('when typed ahead while the running command still echoes', async () => {
        const session = await atPrompt();
        session.type('\r', 'h');
        await session.receive('\r\nh');
        await session.echo('un');
        session.type(...'ter2');
        expect(session.everShown).toBe('');
    });

    test.each([
        ['a prompt', ' Kennwort: ', 100],
        ['a pause', '', 3000],
    ])('when echo goes off in mid-line after %s', async (_, output, after) => {
        const session = await atPrompt('me', { prompt: 'Name: ' });
        await session.receive(output, after);
        session.type(...'hunter2');
        expect(session.everShown).toBe('');
    });

    test('when output that matches comes too soon to be an echo', async () => {
        const session = await afterCommand('Step ');
        session.type(...'1234');
        await session.receive('1', 5);
        expect(session.everShown).toBe('');
    });

    test('whatever was typed ahead, and however the prompt is split', async () => {
        const word = (letters: string) => fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength: 5 });
        const gaps = fc.infiniteStream(fc.constantFrom(0, 60, 100));
        const property = fc.asyncProperty(
            word('ab'),
            word('ab'),
            word('ab '),
            gaps,
            async (command, secret, prompt, gap) => {
                const session = await afterCommand('$ ');
                session.type(...command, '\r', ...secret);
                for (const piece of [...command, '\r\n', ...prompt]) await session.receive(piece, gap.next().value);
                expect(session.everShown).toBe('');
            },
        );
        await fc.assert(property, { seed: 1, numRuns: 100 });
    });
});
