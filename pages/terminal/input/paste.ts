/**
 * What a paste sends, or null if it would run a line unasked. Control characters are left out: Escape could end the
 * bracket early, and Ctrl-C or Ctrl-O could act on what came before it.
 */
export function encodePaste(
    text: string,
    { bracketed, confirmed }: Record<'bracketed' | 'confirmed', boolean>,
): string | null {
    const plain = text.replace(/\r?\n/g, '\r').replace(/[^\P{Cc}\t\r]/gu, '');
    if (bracketed) return `\x1b[200~${plain}\x1b[201~`;
    return confirmed || !plain.includes('\r') ? plain : null;
}
