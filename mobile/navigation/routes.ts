import type { NavigatorScreenParams } from '@react-navigation/native';
import type { FileLocation } from '@text-editor/core/sources/fileRef';
import type { Encoding } from '@text-editor/core/text/encodings';
import type { Cursor } from '@text-editor/core/text/textFormat';
import type { EarlierVersion } from '@text-editor/core/versions/versionService';

/** A side of Compare: a file as it is stored or as it once was, or an open document with its unsaved edits. */
export type CompareSide =
    { file: FileLocation; earlier?: { version: EarlierVersion; encoding: Encoding } } | { documentId: string };

export type TabRoutes = {
    Files: { folder: FileLocation } | undefined;
    Editor: { goTo: Cursor } | undefined;
    Terminal: undefined;
    Settings: undefined;
};

export type RootRoutes = {
    Tabs: NavigatorScreenParams<TabRoutes>;
    Compare: { left?: CompareSide; right?: CompareSide };
    Shortcuts: undefined;
    /** Without an id, a new connection. */
    Connection: { id?: string };
    Keys: undefined;
    KnownHosts: undefined;
};

declare global {
    // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from here.
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends RootRoutes {}
    }
}
