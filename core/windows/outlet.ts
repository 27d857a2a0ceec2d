import type { Emit, ServiceEvent } from '../services';

/** These are told once. All other events describe a state, which a new page asks for. */
const ONE_OFF: ServiceEvent['type'][] = ['problem', 'notice', 'editRequest'];

const MOST_PROBLEMS_TOLD = 3;

/** A page shows each message in place of the last, so problems that arrive together come last, as one. */
function joinProblems(events: ServiceEvent[]): ServiceEvent[] {
    const problems = [...new Set(events.flatMap((event) => (event.type === 'problem' ? event.message : [])))];
    if (problems.length === 0) return events;
    const untold = problems.splice(MOST_PROBLEMS_TOLD).length;
    if (untold > 0) problems.push(`And ${untold} more.`);
    return [...events.filter(({ type }) => type !== 'problem'), { type: 'problem', message: problems.join('\n') }];
}

/** Takes events to a window's page, which comes and goes as it reloads. */
export class Outlet {
    private page: Emit | null = null;
    /** Null while the page is ready for one-off events. */
    private held: ServiceEvent[] | null = [];

    get connected(): boolean {
        return this.page !== null;
    }

    readonly emit: Emit = (event) => {
        if (this.held && ONE_OFF.includes(event.type)) this.held.push(event);
        else this.page?.(event);
    };

    connect(page: Emit | null): void {
        this.page = page;
        this.held ??= [];
    }

    /** The page can now show what was held for it. */
    ready(): void {
        const { held, page } = this;
        if (!held || !page) return;
        this.held = null;
        joinProblems(held).forEach(page);
    }

    /** Problems went to every window, so they are not passed on. */
    bequeath(heir: Outlet): void {
        for (const event of this.held?.splice(0) ?? []) if (event.type !== 'problem') heir.emit(event);
    }
}
