import type { TerminalInfo } from '@text-editor/core/terminal/terminalService';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { keepFocus } from '@/components/keyboard/keepFocus';
import { Button } from '@/components/ui/Button';
import { attempt } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { CARD_RADIUS, GUTTER } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useCloseTerminal } from './useCloseTerminal';

export const STATE_WORDS = {
    open: 'Connected',
    connecting: 'Connecting…',
    retrying: 'Reconnecting…',
    stopped: 'Not connected',
    ended: 'Shell ended',
};

/** Says why a terminal is not open. It sits under the text, so that the last lines stay readable. */
export function LinkNotice({ terminal }: { terminal: TerminalInfo }): ReactNode {
    const { id, state, starting, reason } = terminal;
    const close = useCloseTerminal(terminal);
    const { colors } = useTheme();
    const { terminals } = useServices();
    const waiting = state === 'connecting' || state === 'retrying';
    const repeatsHeadline = reason?.toLowerCase() === `the ${STATE_WORDS[state].toLowerCase()}.`;
    return (
        <View {...keepFocus} style={[styles.card, { backgroundColor: colors.sheet }]}>
            <View role="status" aria-label="Connection" aria-live="polite" style={styles.words}>
                <View style={styles.headline}>
                    <Text variant="label">{STATE_WORDS[state]}</Text>
                    {waiting && <ActivityIndicator aria-hidden size={14} color={colors.supporting} />}
                </View>
                <ScrollView keyboardShouldPersistTaps="always" style={styles.reason}>
                    {reason && !repeatsHeadline ? (
                        <Text variant="caption" tone="supporting">
                            {reason}
                        </Text>
                    ) : null}
                    <Text variant="caption" tone="supporting">
                        {starting ? 'What you type waits for the shell.' : 'Keys are not being sent.'}
                    </Text>
                </ScrollView>
            </View>
            {state === 'connecting' ? (
                <Button label="Cancel" onPress={starting ? close : () => void attempt(() => terminals.cancel(id))} />
            ) : (
                <Button
                    label="Reconnect"
                    variant={waiting ? 'tonal' : 'filled'}
                    onPress={() => void attempt(() => terminals.reconnect(id))}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        margin: 6,
        padding: 10,
        paddingLeft: GUTTER,
        borderRadius: CARD_RADIUS,
    },
    words: { flex: 1 },
    headline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    reason: { maxHeight: 108 },
});
