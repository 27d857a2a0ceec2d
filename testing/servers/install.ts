import { canSwitchUsers } from './machine';
import { programsRoot } from './programs';
import { sambaEnv } from './samba';

programsRoot();
sambaEnv();
if (!canSwitchUsers) console.log('Tests of sudo, file owners, codes and expired passwords need root, and are skipped.');
