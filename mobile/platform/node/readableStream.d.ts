// The part that we use. The published types would bring all of Node's into the app.
declare module 'readable-stream' {
    export class Duplex {
        constructor(options: { allowHalfOpen: boolean; highWaterMark: number });
        readonly destroyed: boolean;
        push(bytes: Uint8Array | null): boolean;
        destroy(error?: Error): this;
        on(event: 'data', listener: (bytes: Uint8Array) => void): this;
        on(event: 'error', listener: (error: Error) => void): this;
        read(byteCount: 0): null;
        write(bytes: Uint8Array, written?: (error?: Error | null) => void): boolean;
        end(): this;
        pause(): this;
        resume(): this;
        on(event: 'connect' | 'end' | 'close' | 'drain', listener: () => void): this;
        emit(event: 'connect'): boolean;
    }
}
