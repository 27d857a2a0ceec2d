// The Buffer that quick-crypto returns and checks for, with the undocumented parts of Node's that ssh2 uses.
import { Buffer } from '@craftzdog/react-native-buffer';

for (const encoding of ['utf8', 'latin1', 'hex', 'base64'] as const) {
    Object.assign(Buffer.prototype, {
        [`${encoding}Slice`](this: Buffer, start?: number, end?: number) {
            return this.toString(encoding, start, end);
        },
        [`${encoding}Write`](this: Buffer, text: string, offset = 0, length = this.length - offset) {
            return this.write(text, offset, length, encoding);
        },
    });
}

// ssh2 makes views with `new Buffer[Symbol.species]()`. Where Hermes lacks the symbol, both sides use the key "undefined".
Object.defineProperty(Buffer, Symbol.species, { value: Buffer });

export { Buffer };
