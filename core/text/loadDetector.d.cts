export interface DetectorInput {
    /** How often each byte occurs. */
    byteStats: number[];
    /** Whether any lies between 80 and 9F. */
    c1Bytes: boolean;
    rawInput: Uint8Array;
    rawLen: number;
    inputBytes: Uint8Array;
    inputLen: number;
}

export function loadRecognisers(): { match(input: DetectorInput): { name: string; confidence: number } | null }[];
