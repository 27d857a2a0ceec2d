import { BLANK_CONNECTION, type ConnectionForm } from '@text-editor/core/connections/connection';
import { createConnections } from '@text-editor/core/connections/createConnections';
import { createPlatform } from '../../desktop/platform/createPlatform';
import type { SshServer } from './sshServer';

/** Puts a connection that logs in with the server's key file in a data folder, and returns its address. */
export async function saveConnection(dataDir: string, server: SshServer, changes: Partial<ConnectionForm>) {
    const { records, randomId, secrets } = await createPlatform(dataDir);
    const { service } = await createConnections({ store: records, randomId, report: console.error }, secrets, () => {});
    const { host, port, username, keyFile } = server;
    const form = { ...BLANK_CONNECTION, host, port, username, authMethod: 'key' as const, keyFile, ...changes };
    await service.save({ form });
    return `ssh://${username}@${host}:${form.port}`;
}
