import type { DocumentInfo } from '@text-editor/core/documents/documentService';
import { quotedName } from '@text-editor/core/sources/fileFailure';
import { type Encoding, encodingLabel, ENCODINGS } from '@text-editor/core/text/encodings';
import { LANGUAGE_LABELS, LANGUAGES } from '@text-editor/core/text/languages';
import { LINE_ENDINGS } from '@text-editor/core/text/lineEndings';
import { ask, choose } from '@/components/ui/overlays';
import { formatLabel } from '../formatLabel';
import { type FlowTools, settled } from './flowTools';

const ENCODING_TARGETS = ENCODINGS.flatMap(({ id, group }) =>
    (group === 'Unicode' ? [false, true] : [false]).map((bom) => ({
        id: { id, bom },
        label: formatLabel({ encoding: id, bom }),
        group,
    })),
);

const LINE_ENDING_USERS = { LF: 'Linux and macOS', CRLF: 'Windows', CR: 'Classic Mac OS' } as const;

export async function reopenAs(tools: FlowTools, { id, fileRef }: DocumentInfo, encoding: Encoding): Promise<void> {
    if ((await settled(tools, id))?.dirty) {
        const answer = await ask({
            title: `Reopen ${quotedName(fileRef.path)} as ${encodingLabel(encoding)}?`,
            message: 'The file is read again, and your unsaved changes are lost.',
            actions: ['Discard and reopen'],
            destructive: 'Discard and reopen',
        });
        if (!answer) return;
    }
    await tools.documents.reopen(id, encoding);
}

export async function reopenWithEncoding(tools: FlowTools, document: DocumentInfo): Promise<void> {
    const encoding = await choose({ title: 'Reopen with encoding', options: ENCODINGS, selected: document.encoding });
    if (encoding) await reopenAs(tools, document, encoding);
}

export async function convertEncoding({ documents }: FlowTools, document: DocumentInfo): Promise<void> {
    const encoding = await choose({
        title: 'Convert encoding',
        options: ENCODING_TARGETS,
        selected: ENCODING_TARGETS.find(({ label }) => label === formatLabel(document))?.id,
    });
    if (encoding) await documents.convert(document.id, { encoding });
}

export async function convertLineEnding({ documents }: FlowTools, document: DocumentInfo): Promise<void> {
    const lineEnding = await choose({
        title: 'Convert line ending',
        options: LINE_ENDINGS.map((id) => ({ id, label: id, detail: LINE_ENDING_USERS[id] })),
        selected: document.mixedLineEndings ? undefined : document.lineEnding,
    });
    if (lineEnding) await documents.convert(document.id, { lineEnding });
}

export async function chooseLanguage({ documents }: FlowTools, document: DocumentInfo): Promise<void> {
    const language = await choose({
        title: 'Language',
        options: LANGUAGES.map((id) => ({ id, label: LANGUAGE_LABELS[id] })),
        selected: document.language,
    });
    if (language) await documents.setLanguage(document.id, language);
}
