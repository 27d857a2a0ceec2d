.local-echo {
    position: absolute;
    z-index: 4;
    display: flex;
    width: 100%;
    white-space: pre;
    pointer-events: none;
}

.local-echo span {
    display: flex;
    flex: none;
    align-items: center;
    background: var(--echo-background);
    /* The mark of a character that the server has not confirmed. */
    text-decoration: underline dotted;
    text-underline-offset: 0.15em;
}

/* The cursor moves on to the end of the guesses. */
.local-echo span:last-child {
    box-shadow: 2px 0 var(--echo-cursor);
}

.local-echo ~ .xterm-rows .xterm-cursor {
    visibility: hidden;
}
