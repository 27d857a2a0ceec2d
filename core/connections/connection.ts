import { z } from 'zod';
import { ENCODING_IDS } from '../text/encodings';

export const CONNECTION_TYPES = ['SSH'] as const;
export const SSH_PORT = 22;

/** What the user fills in. The form and the service both check against it. */
export const connectionFormSchema = z.object({
    /** Empty for `user@host`. */
    name: z.string().trim(),
    type: z.enum(CONNECTION_TYPES),
    host: z.string().trim().min(1, 'Enter a host name or address.'),
    port: z.int('Enter a port from 1 to 65535.').min(1).max(65535),
    username: z.string().trim().min(1, 'Enter a user name.'),
    authMethod: z.enum(['password', 'key']),
    /** With `key`, one of these two: a key in the app, or on desktop an existing key file. */
    keyId: z.string().nullable(),
    keyFile: z.string().nullable(),
    /** The saved connection to go through. */
    jumpId: z.string().nullable(),
    /** Empty for the home folder. */
    startPath: z.string(),
    encoding: z.enum(ENCODING_IDS),
    /** Runs shells in tmux, where the server has it. */
    keepShell: z.boolean(),
});

export type ConnectionForm = z.infer<typeof connectionFormSchema>;

export interface Connection extends ConnectionForm {
    id: string;
    /** The password's key in secure storage. */
    secretRef: string | null;
    /** ISO 8601. */
    createdAt: string;
}

export const BLANK_CONNECTION: ConnectionForm = {
    name: '',
    type: 'SSH',
    host: '',
    port: SSH_PORT,
    username: '',
    authMethod: 'password',
    keyId: null,
    keyFile: null,
    jumpId: null,
    startPath: '',
    encoding: 'utf-8',
    keepShell: false,
};

export type ServerAddress = Pick<Connection, 'host' | 'port' | 'username'>;

export function connectionName({ name, username, host }: ConnectionForm): string {
    return name || `${username}@${host}`;
}
