import { useEffect, useState } from 'react';
import { attempt } from '@/components/ui/overlays';
import { useServices } from '@/hooks/useServices';

/** False once it is known that there is no keychain. */
export function useKeepsSecrets(): boolean {
    const { connections } = useServices();
    const [keeps, setKeeps] = useState(true);
    useEffect(() => void attempt(() => connections.keepsSecrets().then(setKeeps)), [connections]);
    return keeps;
}
