/** Gives the name of a page's encoding by the HTML standard: the byte order mark, the given label, then `<meta>`. */
export function loadSniffer(): (
    bytes: Uint8Array,
    options: { transportLayerEncodingLabel?: string; defaultEncoding: null },
) => string | null;
