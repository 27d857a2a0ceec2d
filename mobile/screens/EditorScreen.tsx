import { useNavigation } from '@react-navigation/native';
import type { ShortcutId } from '@text-editor/pages/shared/shortcuts';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckPanel } from '@/components/checks/CheckPanel';
import { EditBar } from '@/components/editor/EditBar';
import { createEditorActions } from '@/components/editor/editorActions';
import type { EditorHandle } from '@/components/editor/editorHandle';
import { EncodingNoticeBar } from '@/components/editor/EncodingNoticeBar';
import { FindPanel } from '@/components/editor/find/FindPanel';
import { useFindPanel } from '@/components/editor/find/findPanelState';
import { RemoteNotices } from '@/components/editor/remote/RemoteNotices';
import { Panes } from '@/components/editor/split/Panes';
import { StatusBar } from '@/components/editor/StatusBar';
import { TAB_STRIP_HEIGHT, TabStrip } from '@/components/editor/tabs/TabStrip';
import { useEditorRoute } from '@/components/editor/useEditorRoute';
import { useWindowShortcuts } from '@/components/editor/useWindowShortcuts';
import { useShowGrep } from '@/components/grep/useShowGrep';
import { KeyboardFrame } from '@/components/keys/KeyboardFrame';
import { WithPreview } from '@/components/preview/WithPreview';
import { useSides } from '@/components/terminal/useSides';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenFile } from '@/hooks/useOpenFile';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useWorkspace } from '@/hooks/useWorkspace';

/** With less height than this, as above the keyboard of a small or sideways phone, the tabs give way to the text. */
const ROOM_FOR_TABS = { editing: 240, finding: 400 };

/** Apart from the screen, so that coming to the front does not render every bar again. */
function RouteFollower({ editor }: { editor: EditorHandle | null }): null {
    useEditorRoute(editor);
    return null;
}

export function EditorScreen(): ReactNode {
    const { colors } = useTheme();
    const { documents, files, settings, checks, versions } = useServices();
    const navigation = useNavigation();
    const open = useOpenFile();
    const { showTerminal } = useSides();
    const showGrep = useShowGrep();
    const [editor, setEditor] = useState<EditorHandle | null>(null);
    const [height, setHeight] = useState(Infinity);
    const empty = useWorkspace(({ workspace }) => workspace.tabIds.length === 0);
    const finding = useFindPanel((panel) => panel.open);
    const roomy = height >= ROOM_FOR_TABS[finding ? 'finding' : 'editing'];

    const actions = useMemo(
        () =>
            editor &&
            createEditorActions({
                documents,
                files,
                settings,
                checks,
                versions,
                editor,
                open,
                showTerminal,
                showGrep,
                showCompare: (sides) => navigation.navigate('Compare', sides),
            }),
        [documents, files, settings, checks, versions, editor, open, showTerminal, showGrep, navigation],
    );
    const onShortcut = async (id: ShortcutId): Promise<unknown> => actions?.runShortcut(id);
    useWindowShortcuts(editor, onShortcut);

    const editing = editor && actions && !empty;
    // The first file's text does not wait for the bars to mount. The tabs' room is kept, so that it does not move.
    const withBars = useDeferredValue(!empty) && editing;
    return (
        <View style={styles.fill}>
            <RouteFollower editor={editor} />
            <KeyboardFrame>
                <View
                    aria-hidden={empty}
                    onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
                    style={styles.fill}
                >
                    {roomy && <View style={styles.tabs}>{withBars && <TabStrip actions={actions} />}</View>}
                    {editing && roomy && <EncodingNoticeBar actions={actions} />}
                    {editing && roomy && <RemoteNotices actions={actions} />}
                    <WithPreview editor={editor} roomy={roomy}>
                        <Panes editorRef={setEditor} onShortcut={(id) => void onShortcut(id)} />
                    </WithPreview>
                    {editing && (roomy || !finding) && (
                        <CheckPanel actions={actions} height={height} onJump={() => editor.focus()} />
                    )}
                    {editing && finding && <FindPanel editor={editor} />}
                    {withBars && (roomy || !finding) && <StatusBar actions={actions} />}
                    {editor && <EditBar editor={editor} />}
                </View>
            </KeyboardFrame>
            {/* It covers the page instead of replacing it, so that the page is warm when a file opens. */}
            {empty && (
                <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
                    <EmptyState title="No open files" message="Files that you open appear here as tabs.">
                        <Button label="Open file" variant="filled" onPress={actions?.openFile} />
                        <Button label="New file" onPress={actions?.newFile} />
                    </EmptyState>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, tabs: { minHeight: TAB_STRIP_HEIGHT } });
