import type { Report } from './reports';

/** Tells whether our shell is at its prompt, or has handed the terminal to another program. In doubt, it has. */
export class PromptWatch {
    atPrompt = false;
    private announcesCommands = false;
    /** Lines entered that no prompt has answered. A shell that cannot announce a command may be running one of them. */
    private unanswered = 0;
    private promptedSinceLine = false;

    onReport({ kind, count }: Report): void {
        this.announcesCommands = kind !== 'bare';
        this.unanswered = Math.max(0, this.unanswered - 1);
        this.promptedSinceLine = true;
        // A count of 0 is tmux's memory of the last report, and a command may have been entered since.
        this.atPrompt = kind === 'prompt' || (kind === 'bare' && this.unanswered === 0 && count > 0);
    }

    onLinesEntered(count: number): void {
        if (count === 0 || this.announcesCommands) return;
        // Lines that a program read are never answered, so the tally starts afresh at each prompt.
        this.unanswered = (this.promptedSinceLine ? 0 : this.unanswered) + count;
        this.promptedSinceLine = false;
        this.atPrompt = false;
    }
}
