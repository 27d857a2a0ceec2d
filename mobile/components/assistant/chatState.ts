import {
    type AssistantService,
    type ChatMessage,
    type ChatTurn,
    MAX_ATTACHMENT_LENGTH,
} from '@text-editor/core/assistant/assistantService';
import { isFailure, messageOf } from '@text-editor/core/failure';
import { create } from 'zustand';

interface ChatState {
    messages: ChatMessage[];
    /** The message that waits for its reply. */
    asked: ChatMessage | null;
    draft: string;
    /** Empty for none, as is the error. */
    attachment: string;
    attachedFrom?: string;
    error: string;
}

/** Outside the sheet, so that the chat and a request under way outlast it. */
export const useChat = create<ChatState>(() => ({ messages: [], asked: null, draft: '', attachment: '', error: '' }));

export const canSend = ({ asked, draft, attachment }: ChatState): boolean =>
    !asked && (draft.trim() !== '' || attachment !== '');

let lastId = 0;

const stamped = (turn: ChatTurn): ChatMessage => ({
    ...turn,
    id: String(++lastId),
    createdAt: new Date().toISOString(),
});

export function attach(selection: string, docId: string): void {
    if (selection === '') {
        useChat.setState({ error: 'Nothing is selected. Close the chat, select some text, and come back.' });
    } else if (selection.length > MAX_ATTACHMENT_LENGTH) {
        useChat.setState({ error: `Select at most ${MAX_ATTACHMENT_LENGTH.toLocaleString('en')} characters.` });
    } else {
        useChat.setState({ attachment: selection, attachedFrom: docId, error: '' });
    }
}

/** A message that gets no reply goes back into the input. */
export async function send(assistant: AssistantService, onNoKey: () => void): Promise<void> {
    if (!canSend(useChat.getState())) return;
    const { messages, draft, attachment, attachedFrom } = useChat.getState();
    const docId = attachment ? attachedFrom : undefined;
    const asked = { ...stamped({ role: 'user', text: draft.trim(), attachment }), docId };
    useChat.setState({ asked, draft: '', attachment: '', error: '' });

    let error = '';
    const reply = await assistant.ask([...messages, asked]).catch((failure: unknown) => {
        if (!isFailure(failure, 'cancelled')) error = messageOf(failure);
    });
    const now = useChat.getState();
    if (now.asked !== asked) return;
    if (reply) return useChat.setState({ messages: [...messages, asked, stamped(reply)], asked: null });
    useChat.setState({ asked: null, draft: [draft, now.draft].filter(Boolean).join('\n'), attachment, error });
    if (reply === null) onNoKey();
}

/** Keeps what is in the input. */
export function startNewChat(assistant: AssistantService): Promise<void> {
    useChat.setState({ messages: [], asked: null, error: '' });
    return assistant.cancel();
}
