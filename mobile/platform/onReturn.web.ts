const CHECK_INTERVAL_MS = 200;

/**
 * A window stays visible behind another, so the focus is what tells. It is polled, as the window hears no focus
 * event while one of its frames holds the keyboard.
 */
export function onReturn(listener: () => void): () => void {
    const isPresent = (): boolean => !document.hidden && document.hasFocus();
    let present = isPresent();
    const timer = setInterval(() => {
        const wasPresent = present;
        present = isPresent();
        if (present && !wasPresent) listener();
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
}
