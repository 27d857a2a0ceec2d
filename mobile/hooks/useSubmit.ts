import { messageOf } from '@text-editor/core/failure';
import { useState } from 'react';

/** What is wrong, and the field beside which to say so. */
export type Problem<Field> = { field: Field; message: string } | null;

interface Submission<Field> {
    busy: boolean;
    errorAt(field: Field): string | null;
    clear(): void;
    /** What the work throws is shown beside `field`. */
    run(field: Field, work: () => Promise<Problem<Field> | void>): void;
}

/** The slow, fallible step of a form, which keeps what was typed. */
export function useSubmit<Field extends string>(): Submission<Field> {
    const [busy, setBusy] = useState(false);
    const [problem, setProblem] = useState<Problem<Field>>(null);
    return {
        busy,
        errorAt: (field) => (problem?.field === field ? problem.message : null),
        clear: () => setProblem(null),
        run(field, work) {
            if (busy) return;
            setBusy(true);
            void work()
                .catch((error: unknown) => ({ field, message: messageOf(error) }))
                .then((found) => {
                    setProblem(found ?? null);
                    setBusy(false);
                });
        },
    };
}
