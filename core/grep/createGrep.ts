import { createQueue } from '../async/queue';
import type { WindowContext } from '../createWindowServices';
import { Failure } from '../failure';
import type { GrepService } from './grepService';
import { Replace } from './replace';
import { Search } from './search';
import { UndoCopies } from './undoCopies';
import { undoReplace } from './undoReplace';
import { keepingWarm } from './warmWorker';

export function createGrep(context: WindowContext): GrepService {
    const copies = new UndoCopies(context);
    const startWorker = keepingWarm(context.platform.worker);
    /** Replaces and undos, which must not overlap. */
    const changes = createQueue();
    const replaces = new Set<Replace>();
    let search: Search | undefined;

    function cancel(): void {
        search?.end('cancelled');
        for (const replace of replaces) replace.stop();
    }

    context.onClose(cancel);
    return {
        prepare: async () => startWorker().stop(),
        async search(searchId, request) {
            search?.end('cancelled');
            search = new Search(searchId, request, context, startWorker);
            return search.ended;
        },
        cancel: async () => cancel(),
        async replace(searchId, fileIds, replacement) {
            if (search?.id !== searchId) throw new Failure('not-found', 'These results are out of date. Search again.');
            const chosen = new Set(fileIds);
            const files = [...search.listed.values()].filter(({ fileRef }) => chosen.has(fileRef.id));
            const replace = new Replace({ ...search.request.query, replacement }, copies, context, startWorker());
            replaces.add(replace);
            try {
                return await changes.run(() => replace.run(files));
            } finally {
                replace.stop();
                replaces.delete(replace);
            }
        },
        undoableFiles: () => changes.run(async () => (await copies.last()).length),
        undoReplace: () => changes.run(() => undoReplace(copies, context)),
    };
}
