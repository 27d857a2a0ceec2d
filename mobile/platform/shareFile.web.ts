const DOWNLOAD_GRACE_MS = 60_000;

/** Desktop has no share sheet, so the copy goes to the browser's downloads. */
export async function shareFile(name: string, bytes: Uint8Array): Promise<void> {
    const href = URL.createObjectURL(
        new Blob([bytes as Uint8Array<ArrayBuffer>], { type: 'application/octet-stream' }),
    );
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}
