import type { Log, LogEvent } from './entries';

const SYSTEMS = { ios: 'iOS', android: 'Android', desktop: 'desktop' };

export function describeEvent(event: LogEvent): string {
    switch (event.kind) {
        case 'start':
            return `Started version ${event.version} on ${SYSTEMS[event.system]}`;
        case 'page-died':
            return 'The system ended a web view';
        case 'crash':
            return `${event.fatal ? 'Crash' : 'Uncaught error'}: ${event.error}`;
        case 'failure':
            return `${event.call} failed: ${event.code}`;
        case 'slow': {
            const { action, source, kilobytes, seconds } = event;
            const size = kilobytes < 1000 ? `${kilobytes} kB` : `${kilobytes / 1000} MB`;
            return `Slow ${action}: ${source}, up to ${size}, ${seconds} s or more`;
        }
    }
}

export const describeMinute = (minute: string): string => minute.replace('T', ' ').replace('Z', ' UTC');

/** The log as it is shared, oldest entry first. */
export function logText({ installId, entries }: Log, version: string): string {
    const lines = entries.map(({ minute, event }) => `${describeMinute(minute)}  ${describeEvent(event)}`);
    return [`Text Editor ${version}`, `Install ID: ${installId}`, '', ...lines, ''].join('\n');
}
