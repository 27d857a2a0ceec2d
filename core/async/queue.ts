export interface Queue {
    /** Runs the task once all earlier ones have ended, however they ended. */
    run<T>(task: () => Promise<T>): Promise<T>;
    /** Resolves when the tasks given so far have ended. */
    drained(): Promise<unknown>;
}

export function createQueue(): Queue {
    let last: Promise<unknown> = Promise.resolve();
    return {
        run(task) {
            const result = last.then(task);
            last = result.catch(() => {});
            return result;
        },
        drained: () => last,
    };
}
