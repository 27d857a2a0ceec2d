.cm-mergeView {
    height: 100%;
}

.cm-mergeViewEditors {
    min-height: 100%;
}

.cm-mergeViewEditor + .cm-mergeViewEditor {
    border-left: 1px solid var(--divider);
}

/* The two sides scroll as one, so a swipe must reach the view around them. */
.cm-mergeView .cm-editor .cm-scroller {
    overscroll-behavior: auto;
}

.cm-mergeView .cm-editor .cm-line {
    position: relative;
    padding: 0 4px 0 2ch;
}

[data-change='added'] {
    --sign: '+';
    background: var(--added);
}

[data-change='removed'] {
    --sign: '−';
    background: var(--removed);
}

[data-change='changed'] {
    --sign: '~';
    background: var(--changed);
}

[data-change]::before {
    position: absolute;
    left: 0.7ch;
    content: var(--sign);
}

[data-change][aria-current='true'] {
    background-image: linear-gradient(to right, var(--cursor) 3px, transparent 0);
    background-origin: border-box;
}

.changed-words {
    background: var(--currentMatch);
    text-decoration: underline;
    text-underline-offset: 3px;
}

.hidden-lines {
    overflow: hidden;
    padding-left: 2ch;
    background: var(--activeLine);
    color: var(--faint);
    white-space: nowrap;
}

@media (width < 500px) {
    .cm-mergeView .cm-editor {
        font-size: max(10px, var(--font-size) - 2px);
    }

    .cm-mergeView .cm-editor .cm-lineNumbers .cm-gutterElement {
        min-width: 2ch;
        padding: 0 3px 0 4px;
    }
}
