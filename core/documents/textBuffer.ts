import type { Text } from '@codemirror/state';
import { inTurns, type Steps } from '../async/steps';
import type { DecodedFile } from '../text/decodeFile';
import { convertedFormat, encodeFileInSteps, savedFile } from '../text/encodeFile';
import { sameText } from '../text/sameText';
import type { Conversion, TextFormat } from '../text/textFormat';
import type { Blocked } from '../text/unencodable';
import { applyInSteps, type ChangeParts } from './applyInSteps';
import { EditLog } from './editLog';

/** The buffer at one moment. Editing may go on while it is being saved. */
export interface Snapshot {
    editCount: number;
    conversion: Conversion;
    /** The file that saving it makes. */
    encoded: DecodedFile | Blocked;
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

    /** Nothing changes until the last step. One edit at a time. */
    *apply(parts: ChangeParts): Steps<void> {
        const { text, changes } = yield* applyInSteps(parts, this.text);
        this.edited = !(yield* sameText(text, this.base.text));
        this.text = text;
        this.log.add(changes);
        this.forgetCancelledEdits();
    }

    convert({ encoding = this.requested.encoding, lineEnding = this.requested.lineEnding }: Conversion): void {
        this.requested = { encoding, lineEnding };
    }

    /** The snapshot can be given to `markSaved` until `use` ends. One use at a time. */
    async withSnapshot<T>(use: (snapshot: Snapshot) => Promise<T>): Promise<T> {
        const { base, text, log, conversion } = this;
        const editCount = log.count;
        function* encode(): Steps<Snapshot['encoded']> {
            const result = yield* encodeFileInSteps(base, text, log.joined(0, editCount), conversion);
            return 'bytes' in result ? yield* savedFile(base, text, result.bytes, conversion) : result;
        }
        this.snapshotInUse = true;
        try {
            return await use({ editCount, conversion, encoded: await inTurns(encode()) });
        } finally {
            this.snapshotInUse = false;
            this.forgetCancelledEdits();
        }
    }

    /** Makes the snapshot the base. Later edits stay unsaved. No edit may be half applied. */
    markSaved({ editCount }: Snapshot, saved: DecodedFile, version: string): void {
        this.base = saved;
        this.log = this.log.after(editCount);
        this.version = version;
        this.unconfirmed = [];
        // Cheap in any file: `eq` stops at unequal lengths, and skips the parts that the two trees share.
        this.edited = !this.text.eq(saved.text);
        this.forgetCancelledEdits();
    }

    private forgetCancelledEdits(): void {
        if (this.edited || this.snapshotInUse || this.log.count === 0) return;
        // Edits that cancel out must not cost the text its original bytes.
        this.text = this.base.text;
        this.log = new EditLog(this.text.length);
    }
}
