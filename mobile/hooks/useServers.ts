import { NO_SERVERS, type ServersState } from '@text-editor/core/serversState';
import { create } from 'zustand';

/** A mirror that the services keep current. */
export const useServers = create<ServersState>(() => NO_SERVERS);
