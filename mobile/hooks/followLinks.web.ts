/** On desktop, targets come from the command line. */
export const followLinks = (): void => {};
