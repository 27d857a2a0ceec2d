// Compression is never offered, but ssh2 reads these as it loads.
export const constants = {};
export const createInflate = (): object => ({ _handle: {} });
