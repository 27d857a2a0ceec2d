/** On desktop the host has threads of its own, so the page stays out of the bundle. */
export function WorkerPages(): null {
    return null;
}
