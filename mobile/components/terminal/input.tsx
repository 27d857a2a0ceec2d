import { NO_MODIFIERS } from '@text-editor/pages/terminal/keys';
import { getStringAsync } from 'expo-clipboard';
import { attempt, showSheet, toast } from '@/components/ui/overlays';
import { useTerminalPane } from './paneState';
import { SnippetsSheet } from './snippets/SnippetsSheet';
import type { TerminalHandle } from './terminalHandle';

export function toggleComposeLine(): void {
    useTerminalPane.setState(({ composing }) => ({ composing: !composing }));
}

/** Types one line, so that `:wq` is a command to vim, and pastes several. Resolves to whether it was sent. */
export async function enterText(handle: TerminalHandle, text: string): Promise<boolean> {
    handle.setModifiers(NO_MODIFIERS);
    if (/\p{Cc}/u.test(text)) return handle.paste(text);
    if (text) handle.type(text);
    return true;
}

/** Adds to the compose line, if that is open. */
function addToDraft(text: string): boolean {
    const { composing, draft } = useTerminalPane.getState();
    if (composing) useTerminalPane.setState({ draft: draft + text });
    return composing;
}

export function typeCharacter(handle: TerminalHandle, character: string): void {
    if (!addToDraft(character)) handle.type(character);
}

export async function pasteClipboard(handle: TerminalHandle): Promise<void> {
    await attempt(async () => {
        const text = await getStringAsync();
        if (!text) toast('There is no text to paste');
        else if (!addToDraft(text)) await handle.paste(text);
    });
}

/** Puts a saved command at the prompt. Running it is left to the user. */
export async function pickSnippet(handle: TerminalHandle): Promise<void> {
    const command = await showSheet<string>((close) => <SnippetsSheet onClose={close} />);
    if (command !== null && !addToDraft(command)) await attempt(() => enterText(handle, command));
}
