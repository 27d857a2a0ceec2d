import { createServices } from '@text-editor/core/createServices';
import type { Services } from '@text-editor/core/services';
import type { AppListeners } from './appListeners';
import { createPlatform } from './createPlatform';

/** On a phone the services run in the app's own process. */
export async function startServices({ emit }: AppListeners): Promise<Services> {
    return createServices(await createPlatform(), emit);
}
