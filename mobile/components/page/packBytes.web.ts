/** A view would be posted with the whole buffer behind it. */
export function packBytes(bytes: Uint8Array): Uint8Array | string {
    return bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
}
