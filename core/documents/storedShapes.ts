import { z } from 'zod';
import { SOURCE_KINDS } from '../sources/fileRef';
import { ENCODING_IDS } from '../text/encodings';
import { LANGUAGES } from '../text/languages';
import { LINE_ENDINGS } from '../text/lineEndings';

// What documents keep between runs. Every later release must read these: see docs/development/stored-data.md.

const encoding = z.enum(ENCODING_IDS);
const lineEnding = z.enum(LINE_ENDINGS);
const offset = z.int().nonnegative();

export const locationSchema = z.object({
    source: z.enum(SOURCE_KINDS),
    connectionId: z.string().optional(),
    path: z.string(),
    sudo: z.enum(['saving', 'reading']).optional(),
});

const fileRef = locationSchema.extend({ id: z.string(), name: z.string(), size: z.number(), modifiedAt: z.string() });

const format = z.object({ encoding, bom: z.boolean(), lineEnding, mixedLineEndings: z.boolean() });

export const positionSchema = z.object({
    cursor: z.object({ line: z.int().positive(), col: z.int().positive() }),
    scrollAnchor: offset,
});

export const conversionSchema = z.object({
    encoding: z.object({ id: encoding, bom: z.boolean() }).optional(),
    lineEnding: lineEnding.optional(),
});

/** Enough to show a tab before its file is read. */
export const tabSchema = z.object({
    id: z.string(),
    fileRef,
    /** The server that the text came from. */
    origin: z.string().nullable().default(null),
    format,
    language: z.enum(LANGUAGES),
    languageChosen: z.boolean(),
    /** The first save creates the file. */
    isNew: z.boolean(),
    position: positionSchema,
});
export type StoredTab = z.infer<typeof tabSchema>;

export const workspaceSchema = z.object({
    tabs: z.array(tabSchema),
    activeTabId: z.string().nullable(),
    rightPaneTabId: z.string().nullable(),
    focusedPane: z.enum(['left', 'right']),
    splitRatio: z.number(),
    stacked: z.boolean(),
});
export type StoredWorkspace = z.infer<typeof workspaceSchema>;

/** Both lists are newest first. */
export const historySchema = z.object({
    recentFiles: z.array(fileRef),
    encodings: z.array(z.object({ fileId: z.string(), encoding })),
});
export type StoredHistory = z.infer<typeof historySchema>;

export const replacementsSchema = z.array(z.tuple([offset, offset, z.string()]));

/** The text is the base, decoded, with each segment and then the tail applied to it. */
export const draftSchema = z.object({
    windowId: z.string(),
    tab: tabSchema,
    version: z.string().nullable(),
    unconfirmed: z.array(z.string()),
    conversion: conversionSchema,
    base: z.object({
        key: z.string(),
        length: offset,
        format,
        notice: z
            .object({
                reason: z.enum(['guessed', 'disputed', 'damaged', 'escapes']),
                alternatives: z.array(encoding),
                damagedBytes: offset,
            })
            .nullable(),
    }),
    segmentKeys: z.array(z.string()),
    tail: replacementsSchema,
});
export type StoredDraft = z.infer<typeof draftSchema>;
