import { hostLabel } from '@text-editor/core/connections/address';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Fingerprints } from './Fingerprints';
import type { PromptProps } from './promptProps';

export function TrustDialog({ prompt, onAnswer }: PromptProps<'trust'>): ReactNode {
    return (
        <Dialog
            title="New host key"
            message={`This is your first login to ${hostLabel(prompt.server)}. Trust it only if this fingerprint is the server’s own.`}
            onClose={() => onAnswer(null)}
            buttons={[
                <Button label="Trust" variant="filled" onPress={() => onAnswer({ values: [] })} />,
                <Button label="Cancel" onPress={() => onAnswer(null)} />,
            ]}
        >
            <Fingerprints keys={[prompt.key]} />
        </Dialog>
    );
}
