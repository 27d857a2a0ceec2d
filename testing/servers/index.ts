export { PROMPT } from './account';
export { useBusyBox } from './busyBox';
export { type DropbearOptions, startDropbear } from './dropbear';
export { canSwitchUsers } from './machine';
export { type OpenSsh, type OpenSshOptions, startOpenSsh } from './openSsh';
export { locate, programsEnv, runProgram } from './programs';
export { type Direction, type Relay, startRelay } from './relay';
export { type Samba, type SambaOptions, startSamba } from './samba';
export { freePort, type HostKeyType, type SshServer } from './sshServer';
