// What the core may assume beyond ECMAScript: Hermes, Node and browsers all provide these.
declare function setTimeout(callback: () => void, milliseconds?: number): unknown;
declare function clearTimeout(timer: unknown): void;
