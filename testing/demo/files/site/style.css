body {
    max-width: 40em;
    margin: 2em auto;
    font-family: system-ui, sans-serif;
}
