import type { Platform } from './platform';
import type { Emit, Services } from './services';
import { createWindows } from './windows/createWindows';

/** The core for a runtime that has one window. */
export async function createServices(platform: Platform, emit: Emit): Promise<Services> {
    const windows = await createWindows(platform);
    return (await windows.join(emit)).services;
}
