import { encodingLabel, ENCODINGS } from '@text-editor/core/text/encodings';
import { LINE_ENDINGS } from '@text-editor/core/text/lineEndings';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { choose } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useSettings } from '@/hooks/useSettings';

export function DefaultsGroup(): ReactNode {
    const settings = useSettings();
    const change = useChangeSettings();

    async function chooseEncoding(): Promise<void> {
        const defaultEncoding = await choose({
            title: 'Default encoding',
            options: ENCODINGS,
            selected: settings.defaultEncoding,
        });
        if (defaultEncoding) change({ defaultEncoding });
    }

    return (
        <Group
            label="Defaults"
            note="For new files, and for files that do not show their own. Changing these converts nothing."
        >
            <Row
                label="Default encoding"
                value={encodingLabel(settings.defaultEncoding)}
                onPress={() => void chooseEncoding()}
            />
            <Row label="Default line ending">
                <Segmented
                    label="Default line ending"
                    options={LINE_ENDINGS}
                    value={settings.defaultLineEnding}
                    onChange={(defaultLineEnding) => change({ defaultLineEnding })}
                />
            </Row>
        </Group>
    );
}
