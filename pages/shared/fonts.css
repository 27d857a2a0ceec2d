/* The package's own style sheet also lists .woff files, which would double the size of every page. */
@font-face {
    font-family: 'JetBrains Mono';
    src: url('@fontsource/jetbrains-mono/files/jetbrains-mono-cyrillic-ext-400-normal.woff2');
    unicode-range: U+0460-052F, U+20B4;
}

@font-face {
    font-family: 'JetBrains Mono';
    src: url('@fontsource/jetbrains-mono/files/jetbrains-mono-cyrillic-400-normal.woff2');
    unicode-range: U+0400-045F, U+0490-0491, U+04B0-04B1, U+2116;
}

@font-face {
    font-family: 'JetBrains Mono';
    src: url('@fontsource/jetbrains-mono/files/jetbrains-mono-greek-400-normal.woff2');
    unicode-range: U+0370-03FF;
}

@font-face {
    font-family: 'JetBrains Mono';
    src: url('@fontsource/jetbrains-mono/files/jetbrains-mono-vietnamese-400-normal.woff2');
    unicode-range: U+01A0-01B0, U+1EA0-1EF9;
}

@font-face {
    font-family: 'JetBrains Mono';
    src: url('@fontsource/jetbrains-mono/files/jetbrains-mono-latin-ext-400-normal.woff2');
    unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
    font-family: 'JetBrains Mono';
    src: url('@fontsource/jetbrains-mono/files/jetbrains-mono-latin-400-normal.woff2');
    unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2191, U+2193, U+2212, U+FFFD;
}
