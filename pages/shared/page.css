@import './fonts.css';

html,
body {
    height: 100%;
    margin: 0;
    overflow: hidden;
    font-family: 'JetBrains Mono', ui-monospace, monospace;
    font-variant-ligatures: none;
    -webkit-text-size-adjust: 100%;
}
