import { type Modifiers, NO_MODIFIERS } from '@text-editor/pages/terminal/keys';
import { create } from 'zustand';

/** The terminal on show, as its page last reported it. */
export const useTerminalStatus = create<{ focused: boolean; modifiers: Modifiers }>(() => ({
    focused: false,
    modifiers: NO_MODIFIERS,
}));
