@import '@xterm/xterm/css/xterm.css';

/* The whole font, since programs draw with its box and block characters. */
@font-face {
    font-family: 'JetBrains Mono';
    src: url('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf');
}

html {
    background: var(--background);
    -webkit-text-size-adjust: 100%;
}

body {
    position: fixed;
    inset: 0;
    margin: 0;
    overflow: clip;
    font-family: 'JetBrains Mono', ui-monospace, monospace;
    font-variant-ligatures: none;
    touch-action: none;
    user-select: none;
    -webkit-touch-callout: none;
    -webkit-tap-highlight-color: transparent;
}

[hidden] {
    display: none !important;
}

/* The fit leaves 14 pixels for a scroll bar. Ours is thinner, so the rest hangs outside. */
.view {
    position: absolute;
    inset: 0 -10px 0 4px;
}

/* Outside the page a terminal keeps its size, and xterm.js stops drawing it. */
.view:not(.shown) {
    visibility: hidden;
    translate: -200%;
}

.view .xterm {
    height: 100%;
}

.view .xterm .xterm-viewport {
    overflow: hidden;
}

.view .scrollbar.vertical {
    translate: -10px;
}

.view .scrollbar.vertical .slider {
    margin-left: 9px;
    width: 4px !important;
    border-radius: 2px;
}

/* A field with no area loses its caret, and iOS zooms in on one with smaller text. */
.view .xterm .xterm-helper-textarea {
    left: 0;
    min-width: 8px;
    min-height: 8px;
    font-size: 16px;
    user-select: text;
    pointer-events: none;
    white-space: pre;
    caret-color: transparent;
}

.draft {
    position: absolute;
    z-index: 8;
    color: var(--foreground);
    background: var(--menu);
    text-decoration: underline;
    white-space: pre;
    pointer-events: none;
}

.selection > * {
    position: absolute;
    top: 0;
    left: 0;
    z-index: 12;
}

/* A drop that hangs from the selection's corner, in a target big enough for a thumb. */
.handle {
    box-sizing: border-box;
    width: 44px;
    height: 44px;
    margin-left: -22px;
    padding: 3px 13px 23px;
}

.handle::before {
    content: '';
    display: block;
    height: 100%;
    border-radius: 0 50% 50%;
    background: var(--handle);
    rotate: 45deg;
}

.menu {
    display: flex;
    overflow: hidden;
    border-radius: 22px;
    background: var(--menu);
}

.menu button {
    height: 44px;
    padding: 0 20px;
    border: 0;
    color: var(--foreground);
    background: none;
    font:
        16px system-ui,
        sans-serif;
}

.menu button:active {
    background: #ffffff30;
}
