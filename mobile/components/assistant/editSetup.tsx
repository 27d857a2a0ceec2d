import type { AssistantService, AssistantSetup } from '@text-editor/core/assistant/assistantService';
import { create } from 'zustand';
import { attempt, showSheet } from '@/components/ui/overlays';
import { SetupSheet } from './SetupSheet';

export const useSetup = create<AssistantSetup>(() => ({ endpoint: '', model: '', hasKey: false }));

export const refreshSetup = (assistant: AssistantService): Promise<void> =>
    attempt(async () => useSetup.setState(await assistant.setup()));

export async function editSetup(assistant: AssistantService): Promise<void> {
    await refreshSetup(assistant);
    await showSheet((close) => <SetupSheet saved={useSetup.getState()} onClose={() => close(null)} />);
    await refreshSetup(assistant);
}
