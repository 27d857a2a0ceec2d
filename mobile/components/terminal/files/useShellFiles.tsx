import type { PathTarget } from '@text-editor/core/terminal/locate';
import type { TerminalInfo } from '@text-editor/core/terminal/terminalService';
import { attempt, showSheet } from '@/components/ui/overlays';
import { useServices } from '@/hooks/useServices';
import { queueTargets } from '@/hooks/useTargets';
import type { TerminalHandle } from '../terminalHandle';
import { DownloadSheet } from './DownloadSheet';
import { confirmPlace, shellFolder } from './shellPlace';

/** The ways from a terminal's header to the files around its shell. */
export function useShellFiles(
    terminal: TerminalInfo,
    handle: TerminalHandle,
): Record<'download' | 'browse', () => void> {
    const { files } = useServices();
    const isHere = async (): Promise<boolean> => terminal.atPrompt || handle.isHere();

    async function download(): Promise<void> {
        const target = await showSheet<PathTarget>((close) => (
            <DownloadSheet opened={terminal} isHere={() => handle.isHere()} onClose={close} />
        ));
        if (target) queueTargets([target]);
    }

    async function browse(): Promise<void> {
        const folder = await shellFolder(files, terminal);
        if ((await isHere()) || (await confirmPlace(folder))) queueTargets([{ kind: 'folder', folder }]);
    }

    return { download: () => void download(), browse: () => void attempt(browse) };
}
