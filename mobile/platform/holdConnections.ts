/** Only Android lets an app keep its sockets in the background. iOS suspends it, and a desktop needs no help. */
export const holdConnections: (onFailure: (error: unknown) => void) => () => void = () => () => {};
