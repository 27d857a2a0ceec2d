import { hostLabel } from '@text-editor/core/connections/address';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Fingerprints } from './Fingerprints';
import type { PromptProps } from './promptProps';

export function TrustDialog({ prompt, onAnswer }: PromptProps<'trust'>): ReactNode {
    const host = hostLabel(prompt.server);
    const cause = prompt.key.certificate
        ? `The certificate of ${host} could not be verified.`
        : `This is your first login to ${host}.`;
    return (
        <Dialog
            title={prompt.key.certificate ? 'Unverified certificate' : 'New host key'}
            message={`${cause} Trust it only if this fingerprint is the server’s own.`}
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
