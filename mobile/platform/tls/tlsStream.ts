import { Buffer } from '@craftzdog/react-native-buffer';
import { Failure, messageOf } from '@text-editor/core/failure';
import type { Socket } from '@text-editor/core/network';
import { joinBytes, NO_BYTES } from '@text-editor/core/text/bytes';
import { closedInHandshake, failedHandshake } from '@text-editor/core/tls';
import { Duplex } from 'readable-stream';
import { loadTls, type TlsSession, type TlsSocket } from './loadTls.cjs';
import { checkRecord, RECORD, TLS_1_3, watchOrder } from './strictness';

/** In TLS 1.3: a header, an alert's two bytes, their type and a tag. */
const SEALED_ALERT_BYTES = RECORD.headerBytes + 2 + 1 + 16;
const CLOSE_NOTIFY = [1, 0] as const;

type Done = (error?: Error | null) => void;

/**
 * lemon-tls over a socket; it emits `connect` after the handshake. The library is fed one checked record at a time,
 * and its own stream is not handed out, since that never ends, drops queued writes on `end` and cannot be paused.
 */
export class TlsStream extends Duplex {
    readonly session: TlsSession;
    /** The newest that the server gave for resuming. */
    ticket: Uint8Array | undefined;
    private readonly tls: TlsSocket;
    private feed?: (record: Uint8Array) => void;
    private unread = NO_BYTES;
    private isSecured = false;
    private serverEnded = false;
    private socketEnded = false;
    /** Counts the data and messages that the library found in records. */
    private found = 0;
    private lastWrite = Promise.resolve();

    constructor(
        private readonly socket: Socket,
        options: { servername?: string; session?: Uint8Array },
    ) {
        super({ allowHalfOpen: false, highWaterMark: 256 * 1024 });
        this.tls = new (loadTls())(
            {
                write: (bytes) => this.send(bytes),
                on: (event, listener) => void (event === 'data' && (this.feed = listener)),
            },
            { ...options, rejectUnauthorized: false },
        );
        this.session = this.tls._getTLSSession();
        this.listenToLibrary();
        socket.on('data', (bytes) => this.receive(bytes));
        socket.on('error', (error) => this.onSocketEnd(error));
        socket.on('end', () => this.onSocketEnd());
        socket.on('close', () => this.onSocketEnd());
        socket.resume();
    }

    get version(): number | null {
        return this.session.getNegotiationResult().version;
    }

    _read(): void {
        this.socket.resume();
    }

    _write(bytes: Uint8Array, _encoding: string, done: Done): void {
        this.tls.write(bytes, (error) => void this.lastWrite.then(() => done(error)));
    }

    /** The socket stays open until the server closes too: closing it earlier could reset an upload's last bytes. */
    _final(done: Done): void {
        this.session.sendAlert(...CLOSE_NOTIFY);
        void this.lastWrite.then(() => done());
    }

    _destroy(error: Error | null, done: Done): void {
        this.socketEnded = true;
        this.socket.destroy();
        done(error);
    }

    private listenToLibrary(): void {
        const checkOrder = watchOrder();
        this.tls.on('handshakeMessage', (_type, _raw, message) => {
            this.found++;
            checkOrder(message, this.version);
        });
        this.tls.push = (bytes) => {
            this.found++;
            if (!this.isSecured) throw new Error('data before the end of the handshake');
            if (bytes.length > 0 && !this.push(bytes)) this.socket.pause();
        };
        this.tls.on('session', (ticket) => (this.ticket = ticket));
        this.tls.on('error', (error) => this.fail(error));
        this.tls.on('secureConnect', () => {
            this.isSecured = true;
            if (!this.destroyed) this.emit('connect');
        });
    }

    private send(bytes: Uint8Array): true {
        if (this.socketEnded) return true;
        this.lastWrite = new Promise((resolve) => this.socket.write(bytes, () => resolve()));
        return true;
    }

    private receive(bytes: Uint8Array): void {
        this.unread = joinBytes([this.unread, bytes]);
        try {
            while (this.unread.length >= RECORD.headerBytes && !this.destroyed && !this.serverEnded) {
                if (this.unread[1] !== 3) throw new Error('the reply is not TLS');
                const length = RECORD.headerBytes + this.unread[3]! * 256 + this.unread[4]!;
                if (this.unread.length < length) return;
                const record = Buffer.from(this.unread.subarray(0, length));
                this.unread = this.unread.subarray(length);
                this.take(record);
            }
        } catch (error) {
            this.fail(error);
        }
    }

    /** The library decrypts no alert in TLS 1.2 and reports none in 1.3. Any alert means that nothing follows. */
    private take(record: Uint8Array): void {
        if (record[0] === RECORD.alert) {
            if (this.isSecured) return this.onServerEnd();
            throw new Error(record.length === 7 ? `the server sent alert ${record[6]}` : 'the server sent an alert');
        }
        const { found, version, isSecured } = this;
        checkRecord(record, version, isSecured);
        this.feed?.(record);
        const wasAlert = version === TLS_1_3 && record.length === SEALED_ALERT_BYTES && this.found === found;
        if (wasAlert) this.onServerEnd();
    }

    private onSocketEnd(error?: Error): void {
        this.socketEnded = true;
        if (this.serverEnded) return;
        if (this.isSecured && (error || this.unread.length > 0)) {
            this.destroy(error ?? new Failure('unreachable', 'The connection was cut.'));
        } else this.onServerEnd();
    }

    private onServerEnd(): void {
        if (!this.isSecured) return void this.destroy(closedInHandshake());
        this.serverEnded = true;
        this.push(null);
        // As on a Node socket, the end is reported even to a writer that never reads.
        this.read(0);
    }

    private fail(error: unknown): void {
        const cause = messageOf(error);
        const broken = new Failure('unreachable', `The encrypted connection broke (${cause}).`);
        this.destroy(this.isSecured ? broken : failedHandshake(cause));
    }
}
