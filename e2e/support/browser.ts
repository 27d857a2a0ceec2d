import { findBrowser } from '../../desktop/findBrowser';

export const LAUNCH_OPTIONS = { executablePath: findBrowser(), args: ['--disable-quic'] };

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const TABLET = { viewport: { width: 1024, height: 768 }, hasTouch: true };
