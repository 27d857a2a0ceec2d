import type { TerminalInfo } from '@text-editor/core/terminal/terminalService';
import { ask, attempt } from '@/components/ui/overlays';
import { useServers } from '@/hooks/useServers';
import { useServices } from '@/hooks/useServices';

/** Closes a terminal, asking first where that would end a shell. */
export function useCloseTerminal({ id, connectionId, title, state }: TerminalInfo): () => void {
    const { terminals } = useServices();
    const kept = useServers(({ connections }) => connections.some((one) => one.id === connectionId && one.keepShell));
    // A kept shell runs on while its link is down.
    const mayBeRunning = state === 'open' || state === 'retrying' || (kept && state !== 'ended');
    const question = {
        title: `Close “${title}”?`,
        message: 'Its shell ends, along with any program that is running in it.',
        actions: ['Close terminal'],
        destructive: 'Close terminal',
    };
    return () =>
        void attempt(async () => {
            if (!mayBeRunning || (await ask(question))) await terminals.close(id);
        });
}
