import type { DocumentInfo } from '@text-editor/core/documents/documentService';
import type { FlowTools } from '@/components/editor/flows/flowTools';
import { showSheet } from '@/components/ui/overlays';
import { ChatSheet } from './ChatSheet';

export async function askAi({ editor }: FlowTools, { id }: DocumentInfo): Promise<void> {
    editor.blur();
    const text = await showSheet<string>((close) => (
        <ChatSheet docId={id} selectedText={() => editor.selectedText()} onClose={close} />
    ));
    if (text === null) return;
    editor.paste(text);
    editor.focus();
}
