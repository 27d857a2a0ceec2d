import type { Connection } from '@text-editor/core/connections/connection';
import { useServers } from './useServers';

/** Absent for Local, and once the connection is deleted. */
export function useConnection(id: string | undefined): Connection | undefined {
    return useServers(({ connections }) => connections.find((each) => each.id === id));
}
