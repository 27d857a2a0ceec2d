@font-face {
    font-family: 'JetBrains Mono';
    src: url('@fontsource/jetbrains-mono/files/jetbrains-mono-latin-400-normal.woff2');
}

html,
body {
    height: 100%;
    margin: 0;
    overflow: hidden;
    font-family: 'JetBrains Mono', ui-monospace, monospace;
    font-variant-ligatures: none;
    -webkit-text-size-adjust: 100%;
}
