import { useNavigation } from '@react-navigation/native';
import {
    FONT_SIZES,
    type Settings,
    TAB_WIDTHS,
    TERMINAL_FONT_SIZES,
    THEMES,
} from '@text-editor/core/settings/settings';
import { encodingLabel, ENCODINGS } from '@text-editor/core/text/encodings';
import { LINE_ENDINGS } from '@text-editor/core/text/lineEndings';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CodeSample } from '@/components/settings/CodeSample';
import { FontSizeRow } from '@/components/settings/FontSizeRow';
import { Group } from '@/components/ui/Group';
import { Header } from '@/components/ui/Header';
import { choose } from '@/components/ui/overlays';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { Switch } from '@/components/ui/Switch';
import { GUTTER } from '@/constants/theme';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useSettings } from '@/hooks/useSettings';

const THEME_LABELS: Record<Settings['theme'], string> = { system: 'System', light: 'Light', dark: 'Dark' };

export function SettingsScreen(): ReactNode {
    const navigation = useNavigation();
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
        <Page grouped>
            <Header large title="Settings" />
            <ScrollView contentContainerStyle={styles.groups}>
                <Group label="Appearance">
                    <Row label="Theme">
                        <Segmented
                            label="Theme"
                            options={THEMES}
                            labelOf={(theme) => THEME_LABELS[theme]}
                            value={settings.theme}
                            onChange={(theme) => change({ theme })}
                        />
                    </Row>
                    <FontSizeRow
                        label="Font size"
                        font="font"
                        limits={FONT_SIZES}
                        size={settings.fontSize}
                        onChange={(fontSize) => change({ fontSize })}
                    />
                    <CodeSample />
                </Group>
                <Group label="Editing">
                    <Row label="Tab width">
                        <Segmented
                            label="Tab width"
                            options={TAB_WIDTHS}
                            value={settings.tabWidth}
                            onChange={(tabWidth) => change({ tabWidth })}
                        />
                    </Row>
                    <Row label="Soft wrap">
                        <Switch
                            label="Soft wrap"
                            value={settings.softWrap}
                            onChange={(softWrap) => change({ softWrap })}
                        />
                    </Row>
                    <Row label="Show invisibles">
                        <Switch
                            label="Show invisibles"
                            value={settings.showInvisibles}
                            onChange={(showInvisibles) => change({ showInvisibles })}
                        />
                    </Row>
                    <Row label="Keyboard shortcuts" onPress={() => navigation.navigate('Shortcuts')} />
                </Group>
                <Group
                    label="Terminal"
                    note="On a slow link, local echo shows what you type before the server confirms it."
                >
                    <FontSizeRow
                        label="Text size"
                        font="terminal text"
                        limits={TERMINAL_FONT_SIZES}
                        size={settings.terminalFontSize}
                        onChange={(terminalFontSize) => change({ terminalFontSize })}
                    />
                    <Row label="Local echo">
                        <Switch
                            label="Local echo"
                            value={settings.localEcho}
                            onChange={(localEcho) => change({ localEcho })}
                        />
                    </Row>
                </Group>
                <Group label="SSH">
                    <Row label="Keys" onPress={() => navigation.navigate('Keys')} />
                    <Row label="Known hosts" onPress={() => navigation.navigate('KnownHosts')} />
                </Group>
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
            </ScrollView>
        </Page>
    );
}

const styles = StyleSheet.create({ groups: { gap: 24, padding: GUTTER, paddingTop: 8 } });
