import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { submitOnWebEnter } from '@/components/ui/submitOnWebEnter';
import { attempt } from '@/components/ui/overlays';
import { TextField } from '@/components/ui/TextField';
import { enterText, toggleComposeLine } from './input';
import { useTerminalPane } from './paneState';
import type { TerminalHandle } from './terminalHandle';

interface Props {
    handle: TerminalHandle;
    /** Otherwise the text is kept, and not sent. */
    open: boolean;
    hasKeyboard: boolean;
}

/** An ordinary text field, where dictation, selection and corrections work, for a command that is sent whole. */
export function ComposeLine({ handle, open, hasKeyboard }: Props): ReactNode {
    const draft = useTerminalPane((pane) => pane.draft);
    const field = useRef<TextInput>(null);
    useEffect(() => {
        if (hasKeyboard) field.current?.focus();
        else field.current?.blur();
    }, [hasKeyboard]);

    async function send(): Promise<void> {
        field.current?.focus();
        if (!open || !(await attempt(() => enterText(handle, draft)))) return;
        handle.press('Enter');
        useTerminalPane.setState({ draft: '' });
    }

    return (
        <View style={styles.line}>
            <IconButton icon="chevronDown" label="Close compose line" onPress={toggleComposeLine} />
            <TextField
                ref={field}
                compact
                code
                multiline
                label="Command"
                returnKeyType="send"
                submitBehavior="submit"
                value={draft}
                onChangeText={(text) => useTerminalPane.setState({ draft: text })}
                onKeyPress={(event) => submitOnWebEnter(event, () => void send())}
                onSubmitEditing={() => void send()}
                style={styles.field}
            />
            <IconButton icon="up" label="Send" variant="filled" disabled={!open} onPress={() => void send()} />
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, padding: 4 },
    field: { flex: 1 },
});
