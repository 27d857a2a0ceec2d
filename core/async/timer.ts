export type Timer = ReturnType<typeof setTimeout> | undefined;

/** Without a time, it only lets others have the thread. */
export function pause(ms?: number): Promise<void> {
    return new Promise((resume) => setTimeout(resume, ms));
}
