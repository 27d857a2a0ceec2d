import { expect, it, onTestFinished, vi } from 'vitest';
import { Reporter } from './reporter';

it('tells the first progress at once, gathers the rest, and loses none at the end', () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const told = [];
    const reporter = new Reporter(({ files, skipped, searchedFiles }) => told.push([files, skipped, searchedFiles]));
    const add = (count) => reporter.add({ searchId: '', files: [count], skipped: [-count], searchedFiles: count });

    [1, 2, 3].forEach(add);
    expect(told.splice(0)).toEqual([[[1], [-1], 1]]);
    vi.runAllTimers();
    expect(told.splice(0)).toEqual([[[2, 3], [-2, -3], 3]]);

    [4, 5].forEach(add);
    reporter.flush();
    expect(told.map(([files]) => files)).toEqual([[4], [5]]);
    expect(vi.getTimerCount()).toBe(0);
});
