import { openCalls } from '../calls';

declare function print(line: string): void;

/** What the test may call. */
export const api: Record<string, object> = {};
export const host = openCalls(api, print);

/** Fails the test. */
export const reportFault = (error: Error) => print(`Uncaught: ${error.stack}`);

Object.assign(globalThis, { receive: host.receive });
