import assert from 'node:assert/strict';
import { chmodSync, chownSync, linkSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import type { Dice } from './dice';

export interface FileSpec {
    name: string;
    lines: number;
    mode: number;
    lineEnding: string;
    /** The name of a second hard link, which rules out a save by renaming. */
    twin?: string;
}

export interface Replacement {
    from: number;
    to: number;
    insert: string;
}

/** It is never edited, so the file always shows its encoding and line ending. */
const HEADING = 'Größe, 日本語 and café\n';

/** What a file and its tab may hold, worked out with none of the app's code. */
export class ModelFile {
    readonly path: string;
    /** The text that the app has promised to keep, then the text after each later edit, with when the app took that. */
    private texts: { text: string; at?: number }[];
    /** What the file was last known to hold, then each save that has started since. */
    private contents: string[];
    private edits = 0;
    private readonly metadata: object;

    constructor(
        readonly spec: FileSpec,
        folder: string,
        owner: { uid: number; gid: number } | null,
    ) {
        const text = HEADING + Array.from({ length: spec.lines }, (_, line) => `line ${line} é\n`).join('');
        this.path = `${folder}/${spec.name}`;
        this.texts = [{ text }];
        this.contents = [this.spell(text)];
        writeFileSync(this.path, this.spell(text));
        chmodSync(this.path, spec.mode);
        if (owner) chownSync(this.path, owner.uid, owner.gid);
        if (spec.twin) linkSync(this.path, `${folder}/${spec.twin}`);
        this.metadata = this.readMetadata();
    }

    get text(): string {
        return this.texts.at(-1)!.text;
    }

    /** In the last edit, and in no other. */
    get mark(): string {
        return `<${this.spec.name[0]}${this.edits}>`;
    }

    /** Mostly a keystroke's worth. In a large file, at times a paste or a cut of up to 40,000 characters. */
    edit(dice: Dice, { atEnd }: { atEnd: boolean }): Replacement {
        const { text } = this;
        const size = (): number => (this.spec.lines > 1000 && dice.oneIn(4) ? dice.below(40_000) : dice.below(12));
        const from = atEnd ? text.length : HEADING.length + dice.below(text.length - HEADING.length + 1);
        const to = Math.min(from + size(), text.length);
        this.edits++;
        const insert = this.mark + (atEnd ? '' : ''.padEnd(size(), 'añadido 文\n'));
        this.texts.push({ text: text.slice(0, from) + insert + text.slice(to) });
        return { from, to, insert };
    }

    acknowledge(): void {
        this.texts.at(-1)!.at = performance.now();
    }

    /** The app has promised this text, so no earlier one may come back. */
    promise(text: string): void {
        this.texts.splice(
            0,
            this.texts.findIndex((each) => each.text === text),
        );
    }

    /** Returns what to call once the app has confirmed the save. */
    startSave(): () => void {
        const { text } = this;
        this.contents.push(this.spell(text));
        return () => {
            this.contents = [this.spell(text)];
            this.promise(text);
        };
    }

    /** Takes the tab's text after a fault, and returns when the app took the first edit that it lacks, if any. */
    checkText(text: string): number | undefined {
        const index = this.texts.findIndex((each) => each.text === text);
        assert(index >= 0, `Lost text: the tab of ${this.spec.name} holds none of ${this.texts.length} allowed texts.`);
        const firstLost = this.texts[index + 1];
        this.texts = this.texts.slice(0, index + 1);
        return firstLost?.at;
    }

    isWhole(): boolean {
        const found = readFileSync(this.path);
        return this.contents.some((content) => found.equals(Buffer.from(content)));
    }

    checkFile(): void {
        assert(this.isWhole(), `Damaged file: ${this.spec.name} holds none of ${this.contents.length} saved texts.`);
        assert.deepEqual(
            this.readMetadata(),
            this.metadata,
            `Damaged file: the metadata of ${this.spec.name} changed.`,
        );
    }

    private readMetadata(): object {
        const { mode, uid, gid, nlink } = statSync(this.path);
        return { mode, uid, gid, nlink };
    }

    private spell(text: string): string {
        return text.replaceAll('\n', this.spec.lineEnding);
    }
}
