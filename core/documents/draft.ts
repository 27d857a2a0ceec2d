import { createTurns, inTurns, type Steps } from '../async/steps';
import { messageOf } from '../failure';
import type { BlobStore, Platform } from '../platform';
import { isDamagedCopy } from '../sources/version';
import { deserialize, serialize, type Storage, StoredRecord } from '../storage/storedRecord';
import { decodeFileInSteps } from '../text/decodeFile';
import type { ChangeParts } from './applyInSteps';
import { changesOf, type EditLog, type Replacement, replacementLists } from './editLog';
import { OpenDocument } from './openDocument';
import { draftSchema, replacementsSchema, type StoredDraft } from './storedShapes';
import { TextBuffer } from './textBuffer';

/** The tail is rewritten at every write, so past either limit it becomes a segment, which never is. */
const MAX_TAIL_CHARACTERS = 8_192;
const MAX_TAIL_EDITS = 1_000;
/** A segment is written, and read again, in one step. */
const MAX_SEGMENT_REPLACEMENTS = 4_000;

export const DRAFT_SUFFIX = '.draft';

/** The parts that are in the store, and what they were written from. */
interface Parts {
    bytes: Uint8Array;
    baseKey: string;
    log: EditLog;
    segmentKeys: string[];
    /** How many of the log's edits the segments hold. */
    editCount: number;
}

/**
 * One document's unsaved state. The file's bytes are written once, then only changes, so a write costs the same in any
 * file. Parts are never modified, and count only once the record names them: a crash leaves the old draft or the new.
 */
export class Draft {
    private readonly record: StoredRecord<StoredDraft>;
    private parts: Parts | null = null;
    /** Every part that may be in the store. */
    private readonly partKeys = new Set<string>();

    /** `storage` keeps its records in `blobs`. */
    constructor(
        private readonly id: string,
        private readonly blobs: BlobStore,
        private readonly storage: Storage,
    ) {
        this.record = new StoredRecord(storage, id + DRAFT_SUFFIX, draftSchema, 'the unsaved changes to a file');
    }

    owns(key: string): boolean {
        return key === this.id + DRAFT_SUFFIX || this.partKeys.has(key);
    }

    /** Null if the draft cannot be read. It is then set aside. */
    async restore(hasher: Pick<Platform, 'sha256'>): Promise<OpenDocument | null> {
        const stored = await this.record.load();
        if (!stored) return null;
        const copy = await this.blobs.read(stored.base.key);
        // A save would put its damage in the file, as the version would still match.
        const bytes = copy && (await isDamagedCopy(hasher, copy, stored.version)) ? null : copy;
        const segments: (string | null)[] = [];
        const pace = createTurns();
        for (const key of stored.segmentKeys) segments.push(await this.storage.store.get(key).finally(pace));
        try {
            return new OpenDocument(stored.tab, await inTurns(this.replay(stored, bytes, segments)));
        } catch (error) {
            await this.record.setAside(`${messageOf(error)} (${stored.tab.fileRef.name})`);
            return null;
        }
    }

    async write(windowId: string, document: OpenDocument): Promise<void> {
        const pace = createTurns();
        await document.backlog.cleared;
        // All is read before the next wait, since typing goes on.
        const { base, log, text, version, unconfirmed, conversion } = document.buffer;
        const tab = document.stored();
        const editCount = log.count;
        const settled = this.parts?.log === log ? this.parts : { segmentKeys: [], editCount: 0 };
        // The end of a long edit has used up this turn.
        await pace();
        const changes = await inTurns(log.joined(settled.editCount, editCount));
        const lists = replacementLists(changes, text, MAX_SEGMENT_REPLACEMENTS);
        await pace();

        let baseKey = this.parts?.bytes === base.bytes ? this.parts.baseKey : null;
        if (baseKey === null) await this.blobs.write((baseKey = this.newPartKey()), base.bytes);
        this.parts = { ...settled, bytes: base.bytes, baseKey, log };

        const newKeys: string[] = [];
        let tail: Replacement[] = [];
        for (const list of lists) {
            if (!list) {
                await pace();
                continue;
            }
            const segment = serialize(list);
            const isWhole = newKeys.length === 0 && list.length < MAX_SEGMENT_REPLACEMENTS;
            if (isWhole && segment.length <= MAX_TAIL_CHARACTERS && editCount - settled.editCount <= MAX_TAIL_EDITS) {
                tail = list;
            } else {
                newKeys.push(this.newPartKey());
                await this.storage.store.set(newKeys.at(-1)!, segment);
                await pace();
            }
        }
        if (tail.length === 0)
            this.parts = { ...this.parts, segmentKeys: [...settled.segmentKeys, ...newKeys], editCount };

        const { segmentKeys } = this.parts;
        const { format, notice } = base;
        const storedBase = { key: baseKey, length: base.text.length, format, notice };
        await this.record.save({
            windowId,
            tab,
            version,
            unconfirmed,
            conversion,
            base: storedBase,
            segmentKeys,
            tail,
        });
        await this.removePartsExcept([baseKey, ...segmentKeys]);
    }

    /** The draft cannot be written again afterwards. */
    async remove(): Promise<void> {
        await this.blobs.remove(this.id + DRAFT_SUFFIX);
        await this.removePartsExcept([]);
    }

    private *replay(stored: StoredDraft, bytes: Uint8Array | null, segments: (string | null)[]): Steps<TextBuffer> {
        const { key: baseKey, length, format, notice } = stored.base;
        const { encoding, lineEnding } = format;
        const options = { chosen: encoding, defaultEncoding: encoding, defaultLineEnding: lineEnding };
        const base = bytes && (yield* decodeFileInSteps(bytes, options));
        if (base?.text.length !== length) throw new Error('the copy of the original is damaged');

        const buffer = new TextBuffer({ ...base, format, notice }, stored.version);
        const apply = (replacements: Replacement[]): Steps<void> =>
            buffer.apply(changesOf(replacements, buffer.text.length).toJSON() as ChangeParts);
        for (const segment of segments) {
            const replacements = deserialize(segment ?? '', replacementsSchema);
            yield;
            yield* apply(replacements);
            yield;
        }
        const { segmentKeys } = stored;
        const parts = { bytes: base.bytes, baseKey, log: buffer.log, segmentKeys, editCount: buffer.log.count };
        yield* apply(stored.tail);
        buffer.convert(stored.conversion);
        buffer.unconfirmed = stored.unconfirmed;

        this.parts = parts;
        for (const key of [baseKey, ...segmentKeys]) this.partKeys.add(key);
        return buffer;
    }

    private newPartKey(): string {
        const key = `${this.id}.${this.storage.randomId()}.part`;
        this.partKeys.add(key);
        return key;
    }

    private async removePartsExcept(keep: string[]): Promise<void> {
        for (const key of [...this.partKeys].filter((partKey) => !keep.includes(partKey))) {
            await this.blobs.remove(key);
            this.partKeys.delete(key);
        }
    }
}
