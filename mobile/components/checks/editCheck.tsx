import type { DocumentInfo } from '@text-editor/core/documents/documentService';
import type { FlowTools } from '@/components/editor/flows/flowTools';
import { showSheet } from '@/components/ui/overlays';
import { CheckSheet } from './CheckSheet';

export async function editCheck({ checks }: FlowTools, { fileRef }: DocumentInfo): Promise<void> {
    const present = await checks.get(fileRef);
    await showSheet((close) => <CheckSheet {...present} checks={checks} file={fileRef} onClose={() => close(null)} />);
}
