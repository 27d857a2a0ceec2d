import type { Settings } from '@text-editor/core/settings/settings';
import { attempt } from '@/components/ui/overlays';
import { useServices } from './useServices';

/** Changes settings, and tells the user if they could not be stored. */
export function useChangeSettings(): (changes: Partial<Settings>) => void {
    const { settings } = useServices();
    return (changes) => void attempt(() => settings.update(changes));
}
