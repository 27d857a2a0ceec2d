import { storedToken } from './session.web';

/** A popup of an app window is an app window. With no opener it has its own process, and so outlives a crash here. */
export function newWindow(): void {
    window.open(`/#${storedToken()}`, '_blank', `popup,noopener,width=${innerWidth},height=${innerHeight}`);
}
