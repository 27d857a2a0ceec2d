import { type EditorView, runScopeHandlers } from '@codemirror/view';
import { typeText } from './input';

export type Action = (view: EditorView) => void;

const EDITING_KEY = /^(Arrow|Page|Home|End|Enter|Backspace|Delete)/;

/** Holds the keyboard while a text is arriving, and keeps what the user does until it can be done. */
export class TypeAhead {
    readonly field = document.createElement('textarea');
    private actions: Action[] = [];

    constructor() {
        const { field } = this;
        field.className = 'type-ahead';
        field.tabIndex = -1;
        field.spellcheck = false;
        field.setAttribute('aria-hidden', 'true');
        for (const aid of ['autocorrect', 'autocapitalize', 'autocomplete']) field.setAttribute(aid, 'off');
        field.addEventListener('keydown', (event) => {
            if (event.isComposing || !EDITING_KEY.test(event.key)) return;
            event.preventDefault();
            this.add((view) => runScopeHandlers(view, event, 'editor'));
        });
    }

    get empty(): boolean {
        return this.actions.length === 0 && this.field.value === '';
    }

    add(action: Action): void {
        this.collectText();
        this.actions.push(action);
    }

    replay(view: EditorView): void {
        this.collectText();
        for (const action of this.actions.splice(0)) action(view);
    }

    private collectText(): void {
        const text = this.field.value;
        this.field.value = '';
        if (text) this.actions.push((view) => typeText(view, text));
    }
}
