import type { Platform } from '../platform';
import type { FileSource } from './fileSource';
import type { Journal } from './journal';

/** A source, with what it takes to change its files safely. */
export interface Site extends Pick<Platform, 'sha256' | 'randomId'> {
    source: FileSource;
    journal: Journal;
}
