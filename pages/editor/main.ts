import '../shared/page.css';
import './editor.css';
import { connectToApp } from '../shared/appChannel';
import { Controls } from './controls';
import { Desk } from './desk';
import { createFinder } from './find/finder';
import { HeldKeys } from './heldKeys';
import { listenForShortcuts } from './keyboard';
import { BUSY_INTERVAL_MS, type FromEditor, type ToEditor } from './messages';
import { goTo } from './positions';
import { pasteText, typeText } from './typing/input';

const send = connectToApp<ToEditor, FromEditor>(receive);
const finder = createFinder(
    (status) => send({ type: 'findStatus', status }),
    (cause) => send({ type: 'replaceFailed', cause }),
);
const desk = new Desk(send, (view) => finder.attach(view));
const controls = new Controls(desk, finder);
const held = new HeldKeys(send);

function receive(message: ToEditor): void {
    switch (message.type) {
        case 'appearance':
            return desk.restyle(message.appearance);
        case 'layout':
            return desk.arrange(message.layout);
        case 'splitRatio':
            return document.body.style.setProperty('--split', `${message.ratio * 100}%`);
        case 'reading':
            return desk.tabs.get(message.reading.id)?.beginReading(message.reading);
        case 'slice':
            return desk.tabs.get(message.id)?.addSlice(message.head, message.text);
        case 'unreadable':
            return desk.tabs.get(message.id)?.fail(message.cause);
        case 'run':
            return controls.run(message.command);
        case 'insert':
            return controls.act((view) => typeText(view, message.text));
        case 'paste':
            return controls.act((view) => pasteText(view, message.text));
        case 'goTo':
            return controls.act((view) => goTo(view, message.cursor));
        case 'find':
            return finder.setQuery(message.query);
        case 'focus':
            return controls.focus();
        case 'blur':
            return (document.activeElement as HTMLElement | null)?.blur();
        case 'press':
            return controls.press(message.press);
        case 'holdKeys':
            return void (held.active = true);
        case 'releaseKeys':
            return held.release(message.serial);
        case 'ask':
            if (message.about === 'keys') return send({ type: 'answer', question: message.question, text: '' });
            return void answer(
                message.question,
                message.about === 'edits' ? controls.settle() : controls.selectedText(),
            );
    }
}

async function answer(question: number, work: Promise<string | void>): Promise<void> {
    const busy = setInterval(() => send({ type: 'busy' }), BUSY_INTERVAL_MS);
    const text = await work.finally(() => clearInterval(busy));
    send({ type: 'answer', question, text: text ?? '' });
}

listenForShortcuts(controls, held, send);
send({ type: 'ready' });
