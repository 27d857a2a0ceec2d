import type { TerminalOutput } from '@text-editor/core/terminal/terminalService';

// Output goes straight to the terminal page, never through React state.
const listeners = new Set<(output: TerminalOutput) => void>();

export function onTerminalOutput(listener: (output: TerminalOutput) => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
}

export function deliverTerminalOutput(output: TerminalOutput): void {
    for (const listener of listeners) listener(output);
}
