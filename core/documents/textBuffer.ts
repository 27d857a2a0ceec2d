import type { ChangeSet, Text } from '@codemirror/state';
import { applyChanges } from '../search/bulkChanges';
import type { DecodedFile } from '../text/decodeFile';
import { convertedFormat, encodeFile, savedFile } from '../text/encodeFile';
import type { Conversion, TextFormat } from '../text/textFormat';
import { EditLog } from './editLog';

/** The buffer at one moment. Editing may go on while it is being saved. */
export interface Snapshot {
    text: Text;
    editCount: number;
    conversion: Conversion;
    encoded: ReturnType<typeof encodeFile>;
}

/** A document's content: the file as last read or saved, and what the user has done to it since. */
export class TextBuffer {
    text: Text;
    log: EditLog;
    /** The hashes of saves that may have reached the file although no answer came. Until one does, nothing is clean. */
    unconfirmed: string[] = [];

    private edited = false;
    private requested: Conversion = {};
    private snapshotInUse = false;

    /** `version` is null for a file that does not exist yet. */
    constructor(
        public base: DecodedFile,
        public version: string | null,
    ) {
        this.text = base.text;
        this.log = new EditLog(base.text.length);
    }

    get dirty(): boolean {
        const { encoding, lineEnding } = this.conversion;
        return this.edited || this.unconfirmed.length > 0 || encoding !== undefined || lineEnding !== undefined;
    }

    /** What was asked for, less what the file is already. */
    get conversion(): Conversion {
        const { encoding, lineEnding } = this.requested;
        const { format } = this.base;
        const { bom } = convertedFormat(format, this.requested);
        return {
            ...(encoding && (encoding.id !== format.encoding || bom !== format.bom) && { encoding }),
            ...(lineEnding && (lineEnding !== format.lineEnding || format.mixedLineEndings) && { lineEnding }),
        };
    }

    get format(): TextFormat {
        return convertedFormat(this.base.format, this.conversion);
    }

    apply(changes: ChangeSet): void {
        this.text = applyChanges(changes, this.text);
        this.log.add(changes);
        this.compareWithBase();
    }

    convert({ encoding = this.requested.encoding, lineEnding = this.requested.lineEnding }: Conversion): void {
        this.requested = { encoding, lineEnding };
    }

    /** The snapshot can be given to `markSaved` until `use` ends. One use at a time. */
    async withSnapshot<T>(use: (snapshot: Snapshot) => Promise<T>): Promise<T> {
        const { base, text, log, conversion } = this;
        const encoded = encodeFile(base, text, log.since(0), conversion);
        this.snapshotInUse = true;
        try {
            return await use({ text, editCount: log.count, conversion, encoded });
        } finally {
            this.snapshotInUse = false;
            this.compareWithBase();
        }
    }

    /** Makes the snapshot the base. Later edits stay unsaved. */
    markSaved({ text, editCount, conversion }: Snapshot, bytes: Uint8Array, version: string): void {
        this.base = savedFile(this.base, text, bytes, conversion);
        this.log = this.log.after(editCount);
        this.version = version;
        this.unconfirmed = [];
        this.compareWithBase();
    }

    /** Cheap in any file: `eq` stops at unequal lengths, and skips the parts that the two trees share. */
    private compareWithBase(): void {
        this.edited = !this.text.eq(this.base.text);
        if (this.edited || this.snapshotInUse || this.log.count === 0) return;
        // Edits that cancel out must not cost the text its original bytes.
        this.text = this.base.text;
        this.log = new EditLog(this.text.length);
    }
}
