import { bytesOf, type StartedFiles } from './startFiles';

type Tree = Record<string, string | null>;

export interface Change {
    before: Tree;
    after: Tree;
    run(files: StartedFiles): Promise<unknown>;
}

const FOLDERS = { x: null, 'x/1': 'one', 'x/2': 'two', y: null, 'y/3': 'three' };
const REPLACED = { y: null, 'y/1': 'one', 'y/2': 'two' };

/** Changes that must leave the files wholly as `before` or wholly as `after`, wherever they are cut. */
export const CHANGES: Record<string, Change> = {
    'a save': {
        before: { a: 'the old text' },
        after: { a: 'a new and longer text' },
        run: ({ edit }) => edit('a', 'a new and longer text'),
    },
    'a first save': {
        before: {},
        after: { a: 'new text' },
        run: ({ store, at }) => store(at('a'), bytesOf('new text'), 'absent'),
    },
    'a copy that replaces a folder': {
        before: FOLDERS,
        after: { x: null, 'x/1': 'one', 'x/2': 'two', ...REPLACED },
        run: ({ copy, at }) => copy(at('x'), at(''), 'y', 'replace'),
    },
    'a move that replaces a folder': {
        before: FOLDERS,
        after: REPLACED,
        run: ({ move, at }) => move(at('x'), at(''), 'y', 'replace'),
    },
};
