/**
 * Tests a name against the expressions that stand between a wildcard pattern's stars. Each is taken where it first
 * fits, since one expression with all the stars would take exponential time. The first and last bring their anchors.
 */
export function fitsInOrder(sources: string[], flags = ''): (name: string) => boolean {
    const pieces = sources.map((source) => new RegExp(source, `g${flags}`));
    return (name) => {
        let at = 0;
        return pieces.every((piece) => {
            piece.lastIndex = at;
            const isFound = piece.test(name);
            at = piece.lastIndex;
            return isFound;
        });
    };
}
