import { createHash } from 'node:crypto';

/** Random choices that follow from a seed. */
export class Dice {
    private rolls = 0;

    constructor(private readonly seed: string) {}

    /** From 0 up to `limit`, which is left out. */
    below(limit: number): number {
        const bytes = createHash('sha256').update(`${this.seed} ${this.rolls++}`).digest();
        return Math.floor((bytes.readUInt32BE() / 2 ** 32) * limit);
    }

    oneIn(count: number): boolean {
        return this.below(count) === 0;
    }

    pick<T>(choices: readonly T[]): T {
        return choices[this.below(choices.length)]!;
    }
}
