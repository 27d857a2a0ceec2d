/** The place of a tab dragged `distance` from `from`: it passes a neighbour once its edge crosses that one's middle. */
export function dropIndex(widths: readonly number[], from: number, distance: number): number {
    'worklet';
    const step = distance < 0 ? -1 : 1;
    let index = from;
    let left = Math.abs(distance);
    for (let width = widths[index + step]; width !== undefined && left > width / 2; width = widths[index + step]) {
        left -= width;
        index += step;
    }
    return index;
}

/** Which way the tab at `index` steps aside, as -1, 0 or 1, while another is dragged from `from` to `to`. */
export function sidestep(index: number, from: number, to: number): number {
    'worklet';
    if (from < index && index <= to) return -1;
    return to <= index && index < from ? 1 : 0;
}
