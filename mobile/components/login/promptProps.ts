import type { LoginPrompt, PromptAnswer } from '@text-editor/core/ssh/loginService';

export interface PromptProps<Kind extends LoginPrompt['kind']> {
    prompt: Extract<LoginPrompt, { kind: Kind }>;
    /** Null cancels the login. */
    onAnswer: (answer: PromptAnswer | null) => void;
}
