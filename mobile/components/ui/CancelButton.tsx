import { type ReactNode, useEffect, useState } from 'react';
import { Button } from './Button';

const DOUBLE_TAP_MS = 500;

/** It appears under the finger, so it lets the second half of a double tap go by. */
export function CancelButton({ onPress }: { onPress(): void }): ReactNode {
    const [ready, setReady] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);
    return <Button label="Cancel" disabled={!ready} onPress={onPress} />;
}
