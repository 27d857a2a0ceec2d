/** Null where the app has one window: Expo gives iPadOS one scene, and Android one task. */
export const newWindow: (() => void) | null = null;
