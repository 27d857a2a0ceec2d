import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Key } from '@/components/keyboard/Key';
import { KeyBar } from '@/components/keyboard/KeyBar';
import { useSides } from '@/components/terminal/useSides';
import { useEditorStatus } from '@/hooks/useEditorStatus';
import { useServers } from '@/hooks/useServers';
import type { EditorHandle } from './editorHandle';

const ARROWS = [
    { command: 'left', label: 'Left' },
    { command: 'right', label: 'Right' },
    { command: 'up', label: 'Up' },
    { command: 'down', label: 'Down' },
] as const;

const CHARACTER_RUNS = ['{}()[]<>', '"\'`;:=/', '\\|&$#_-', '+*!?%@~^,.', '1234567890'];

/** The keys that a phone's keyboard lacks or hides. It is on show while the text has the focus. */
export function EditBar({ editor }: { editor: EditorHandle }): ReactNode {
    const focused = useEditorStatus((status) => status.focused);
    // Hidden and not dropped, as mounting some sixty keys would delay each return to the text.
    return (
        <View style={{ display: focused ? 'flex' : 'none' }}>
            <EditKeys editor={editor} />
        </View>
    );
}

function HistoryKey({ editor, label }: { editor: EditorHandle; label: 'Undo' | 'Redo' }): ReactNode {
    const command = label === 'Undo' ? 'undo' : 'redo';
    const possible = useEditorStatus((status) => status[`can${label}`]);
    return <Key label={label} icon={command} disabled={!possible} onPress={() => editor.run(command)} />;
}

const EditKeys = memo(function EditKeys({ editor }: { editor: EditorHandle }): ReactNode {
    const { showTerminal } = useSides();
    const anyTerminal = useServers(({ terminals }) => terminals.length > 0);
    // A phone shows the first six, or five beside the terminal's key.
    const editing = (
        <>
            <HistoryKey label="Undo" editor={editor} />
            {ARROWS.map(({ command, label }) => (
                <Key key={command} repeats label={label} icon={command} onPress={() => editor.run(command)} />
            ))}
            <Key label="Tab" icon="tab" onPress={() => editor.run('tab')} />
            <HistoryKey label="Redo" editor={editor} />
            <Key label="Outdent" icon="outdent" onPress={() => editor.run('outdent')} />
            <Key label="Home" onPress={() => editor.run('lineStart')} />
            <Key label="End" onPress={() => editor.run('lineEnd')} />
        </>
    );
    const characters = CHARACTER_RUNS.map((run) =>
        [...run].map((character) => <Key key={character} label={character} onPress={() => editor.insert(character)} />),
    );
    return (
        <KeyBar
            label="Edit bar"
            runs={[editing, ...characters]}
            pinned={
                <>
                    {anyTerminal && <Key flat label="Switch to terminal" icon="terminal" onPress={showTerminal} />}
                    <Key flat label="Hide keyboard" icon="hideKeyboard" onPress={editor.blur} />
                </>
            }
        />
    );
});
