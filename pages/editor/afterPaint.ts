/** Runs `work` once the next frame has been drawn. A page that is out of sight draws none until it is back. */
export function afterPaint(work: () => void): void {
    requestAnimationFrame(() => window.setTimeout(work));
}
