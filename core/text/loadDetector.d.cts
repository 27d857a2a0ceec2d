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

export interface Match {
    name: string;
    confidence: number;
}

export interface Recogniser {
    match(input: DetectorInput): Match | null;
}

/** For each encoding, a recogniser for each of its languages. */
export function loadRecognisers(): Recogniser[][];
