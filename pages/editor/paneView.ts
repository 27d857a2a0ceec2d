import { EditorView } from '@codemirror/view';
import type { Send } from './messages';
import { type PaneContent, showArriving, showNotice, showText } from './paneContent';
import type { Tab } from './tab';
import { commitComposition } from './typing/input';

/** One side of the split. */
export class PaneView {
    readonly dom = document.createElement('section');
    tab: Tab | null = null;
    private content: PaneContent | null = null;
    /** The reading and state that `content` was made for. */
    private contentKey = '';

    constructor(private readonly send: Send) {
        let height = 0;
        new ResizeObserver(() => {
            if (this.dom.clientHeight < height) this.revealCursor();
            height = this.dom.clientHeight;
        }).observe(this.dom);
    }

    get view(): EditorView | null {
        return this.content?.view ?? null;
    }

    get hasFocus(): boolean {
        return document.hasFocus() && this.dom.contains(document.activeElement);
    }

    focus(): void {
        this.content?.focus();
    }

    /** The caller moves the focus, in the same task, so that the keyboard stays up. */
    show(tab: Tab | null): void {
        const key = tab ? `${tab.info.id} ${tab.reading.pass} ${tab.content.state}` : 'none';
        if (key === this.contentKey) return this.content?.update?.();
        if (this.view) commitComposition(this.view);
        const former = this.content;
        this.tab = tab;
        this.contentKey = key;
        this.content = this.fill(tab);
        former?.remove();
    }

    private fill(tab: Tab | null): PaneContent {
        if (!tab) return showNotice(this.dom, 'Nothing here yet', 'Choose a tab to show it in this pane.');
        const { content, info } = tab;
        switch (content.state) {
            case 'arriving':
                return showArriving(this.dom, tab);
            case 'whole':
                return showText(this.dom, content.text);
            case 'unreadable':
                return showNotice(this.dom, `Cannot open ${info.name}`, content.cause, () =>
                    this.send({ type: 'retry', id: info.id }),
                );
        }
    }

    private revealCursor(): void {
        const { view } = this;
        if (view?.hasFocus) view.dispatch({ effects: EditorView.scrollIntoView(view.state.selection.main.head) });
    }
}
