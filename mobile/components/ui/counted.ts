export function counted(count: number, noun: string, plural = `${noun}s`): string {
    return `${count.toLocaleString()} ${count === 1 ? noun : plural}`;
}
