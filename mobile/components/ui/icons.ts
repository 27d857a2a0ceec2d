import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { SFSymbol } from 'expo-symbols';
import type { Tone } from '@/constants/theme';

/** What each icon means here, with its SF Symbol for iOS and its Material glyph for everywhere else. */
export const ICONS = {
    add: { symbol: 'plus', glyph: 'plus' },
    back: { symbol: 'chevron.left', glyph: 'chevron-left' },
    forward: { symbol: 'chevron.right', glyph: 'chevron-right' },
    chevronUp: { symbol: 'chevron.up', glyph: 'chevron-up' },
    chevronDown: { symbol: 'chevron.down', glyph: 'chevron-down' },
    close: { symbol: 'xmark', glyph: 'close' },
    check: { symbol: 'checkmark', glyph: 'check' },
    more: { symbol: 'ellipsis', glyph: 'dots-horizontal' },
    minus: { symbol: 'minus', glyph: 'minus' },
    warning: { symbol: 'exclamationmark.triangle', glyph: 'alert-outline' },
    home: { symbol: 'house', glyph: 'home-outline' },
    files: { symbol: 'folder', glyph: 'folder-outline' },
    editor: { symbol: 'square.and.pencil', glyph: 'square-edit-outline' },
    settings: { symbol: 'gearshape', glyph: 'cog-outline' },
    folder: { symbol: 'folder.fill', glyph: 'folder' },
    file: { symbol: 'doc', glyph: 'file-outline' },
    textFile: { symbol: 'doc.text', glyph: 'file-document-outline' },
    codeFile: { symbol: 'chevron.left.forwardslash.chevron.right', glyph: 'code-tags' },
    imageFile: { symbol: 'photo', glyph: 'image-outline' },
    mediaFile: { symbol: 'play.rectangle', glyph: 'play-box-outline' },
    archiveFile: { symbol: 'doc.zipper', glyph: 'zip-box-outline' },
    newFile: { symbol: 'doc.badge.plus', glyph: 'file-plus-outline' },
    newFolder: { symbol: 'folder.badge.plus', glyph: 'folder-plus-outline' },
    import: { symbol: 'square.and.arrow.down', glyph: 'tray-arrow-down' },
    share: { symbol: 'square.and.arrow.up', glyph: 'export-variant' },
    open: { symbol: 'arrow.up.forward.square', glyph: 'open-in-new' },
    rename: { symbol: 'pencil', glyph: 'pencil-outline' },
    move: { symbol: 'folder', glyph: 'folder-move-outline' },
    copy: { symbol: 'doc.on.doc', glyph: 'content-copy' },
    duplicate: { symbol: 'plus.square.on.square', glyph: 'plus-box-multiple-outline' },
    delete: { symbol: 'trash', glyph: 'trash-can-outline' },
    select: { symbol: 'checkmark.circle', glyph: 'check-circle-outline' },
    sort: { symbol: 'arrow.up.arrow.down', glyph: 'swap-vertical' },
    hidden: { symbol: 'eye', glyph: 'eye-outline' },
    refresh: { symbol: 'arrow.clockwise', glyph: 'refresh' },
    save: { symbol: 'arrow.down.doc', glyph: 'content-save-outline' },
    saveAs: { symbol: 'doc.badge.ellipsis', glyph: 'content-save-edit-outline' },
    undo: { symbol: 'arrow.uturn.backward', glyph: 'undo' },
    redo: { symbol: 'arrow.uturn.forward', glyph: 'redo' },
    find: { symbol: 'magnifyingglass', glyph: 'magnify' },
    replace: { symbol: 'arrow.2.squarepath', glyph: 'find-replace' },
    regex: { symbol: 'asterisk', glyph: 'regex' },
    matchCase: { symbol: 'textformat', glyph: 'format-letter-case' },
    wholeWord: { symbol: 'textformat.abc.dottedunderline', glyph: 'format-letter-matches' },
    goToLine: { symbol: 'number', glyph: 'pound' },
    comment: { symbol: 'text.bubble', glyph: 'comment-text-outline' },
    invisibles: { symbol: 'paragraphsign', glyph: 'format-pilcrow' },
    wrap: { symbol: 'arrow.turn.down.left', glyph: 'wrap' },
    encoding: { symbol: 'character.book.closed', glyph: 'translate' },
    lineEnding: { symbol: 'return', glyph: 'keyboard-return' },
    language: { symbol: 'curlybraces', glyph: 'code-braces' },
    split: { symbol: 'rectangle.split.2x1', glyph: 'view-split-vertical' },
    splitStacked: { symbol: 'rectangle.split.1x2', glyph: 'view-split-horizontal' },
    compare: { symbol: 'plusminus', glyph: 'file-compare' },
    left: { symbol: 'arrow.left', glyph: 'arrow-left' },
    right: { symbol: 'arrow.right', glyph: 'arrow-right' },
    up: { symbol: 'arrow.up', glyph: 'arrow-up' },
    down: { symbol: 'arrow.down', glyph: 'arrow-down' },
    tab: { symbol: 'arrow.right.to.line', glyph: 'keyboard-tab' },
    outdent: { symbol: 'arrow.left.to.line', glyph: 'keyboard-tab-reverse' },
    hideKeyboard: { symbol: 'keyboard.chevron.compact.down', glyph: 'keyboard-close-outline' },
} as const satisfies Record<string, { symbol: SFSymbol; glyph: keyof typeof MaterialCommunityIcons.glyphMap }>;

export type IconName = keyof typeof ICONS;

export interface IconProps {
    name: IconName;
    size?: number;
    tone?: Tone;
}
