import { useNavigation } from '@react-navigation/native';
import { Failure } from '@text-editor/core/failure';
import type { FileEntry, FileLocation } from '@text-editor/core/sources/fileRef';
import { MAX_READ_BYTES } from '@text-editor/core/sources/saveFile';
import { ask, attempt, toast } from '@/components/ui/overlays';
import { useOpenFile } from '@/hooks/useOpenFile';
import { useServices } from '@/hooks/useServices';
import { pickDocuments } from '@/platform/pickDocuments';
import { shareFile } from '@/platform/shareFile';
import { askName, askNewFolder } from './askName';
import { formatSize, named } from './fileWords';
import { samePlace } from './folderTrail';
import { pickFolder } from './pickLocation';
import { placeSafely } from './placeSafely';

/** Each asks its own questions and shows its own failures. One that gives a result says whether it was carried out. */
export interface FileActions {
    newFile(): Promise<boolean>;
    newFolder(): Promise<boolean>;
    importFiles(): Promise<boolean>;
    open(files: FileLocation[]): Promise<boolean>;
    compare(left: FileLocation, right: FileLocation): void;
    share(file: FileEntry): Promise<void>;
    rename(entry: FileEntry): Promise<boolean>;
    duplicate(entry: FileEntry): Promise<boolean>;
    move(entries: FileEntry[]): Promise<boolean>;
    copy(entries: FileEntry[]): Promise<boolean>;
    remove(entries: FileEntry[]): Promise<boolean>;
}

/** What can be done in a folder. Work on several entries stops at the first failure or Cancel. */
export function useFileActions(folder: FileLocation, reload: () => Promise<void>): FileActions {
    const { files, documents } = useServices();
    const navigation = useNavigation();
    const openFile = useOpenFile();

    async function change(work: () => Promise<unknown>): Promise<boolean> {
        const done = await attempt(work);
        // Even after a failure, some of the work may be done, and may have replaced a file that is open.
        await Promise.all([reload(), attempt(() => documents.refresh())]);
        return Boolean(done);
    }

    async function transfer(entries: FileEntry[], verb: 'Move' | 'Copy'): Promise<boolean> {
        const target = await pickFolder({ title: `${verb} ${named(entries)}`, confirm: `${verb} here`, start: folder });
        if (!target) return false;
        const send = verb === 'Move' ? files.move : files.copy;
        const stays = samePlace(target, folder);
        if (stays && verb === 'Move') return true;
        for (const entry of entries) {
            await placeSafely(files, target, entry, (onExisting) =>
                send(entry, target, entry.name, stays ? 'keep-both' : onExisting),
            );
        }
        toast(`${verb === 'Move' ? 'Moved' : 'Copied'} ${named(entries)}`);
        return true;
    }

    async function importFiles(): Promise<boolean> {
        const picked = await pickDocuments();
        try {
            const oversized = picked.find(({ size }) => size > MAX_READ_BYTES);
            if (oversized) {
                const limit = formatSize(MAX_READ_BYTES);
                throw new Failure('too-large', `${named([oversized])} is too large to import. The limit is ${limit}.`);
            }
            for (const { name, read } of picked) {
                const bytes = await read();
                await placeSafely(files, folder, { name, kind: 'file' }, (onExisting) =>
                    files.createFile(folder, name, bytes, onExisting),
                );
            }
        } finally {
            picked.forEach(({ release }) => release());
        }
        if (picked.length > 0) toast(`Imported ${named(picked)}`);
        return picked.length > 0;
    }

    async function remove(entries: FileEntry[]): Promise<boolean> {
        const hasFolder = entries.some(({ kind, linkTarget }) => kind === 'folder' && !linkTarget);
        const answer = await ask({
            title: `Delete ${named(entries)}?`,
            message: `${hasFolder ? 'A folder is deleted with everything in it. ' : ''}This cannot be undone.`,
            actions: ['Delete'],
            destructive: 'Delete',
        });
        if (!answer) return false;
        for (const entry of entries) await files.remove(entry);
        return true;
    }

    return {
        newFolder: () => change(() => askNewFolder(files, folder)),
        importFiles: () => change(importFiles),
        duplicate: (entry) => change(() => files.copy(entry, folder, entry.name, 'keep-both')),
        move: (entries) => change(() => transfer(entries, 'Move')),
        copy: (entries) => change(() => transfer(entries, 'Copy')),
        remove: (entries) => change(() => remove(entries)),
        rename: (entry) =>
            change(() =>
                askName({ title: 'Rename', initial: entry.name, confirm: 'Rename' }, (name) =>
                    placeSafely(files, folder, { ...entry, name }, (onExisting) =>
                        files.move(entry, folder, name, onExisting),
                    ),
                ),
            ),
        share: (file) => attempt(async () => shareFile(file.name, await files.read(file))),
        compare: (left, right) => navigation.navigate('Compare', { left: { file: left }, right: { file: right } }),
        async newFile() {
            const file = await askName({ title: 'New file', placeholder: 'notes.txt', confirm: 'Create' }, (name) =>
                files.createFile(folder, name, new Uint8Array(), 'fail'),
            );
            return file !== null && openFile(file);
        },
        async open(chosen) {
            let any = false;
            for (const file of chosen) any = (await openFile(file)) || any;
            return any;
        },
    };
}
