import type { ReactNode } from 'react';
import { Notices } from './Notices';
import { InFront, useOverlays } from './overlayStack';

/** Draws what `overlays` asks for. Mount it once, beside and after the screens, inside the providers. */
export function OverlayHost(): ReactNode {
    const overlays = useOverlays((state) => state.overlays);
    if (overlays.length === 0) return <Notices />;
    return overlays.map(({ id, content }, index) => (
        <InFront key={id} value={index === overlays.length - 1}>
            {content}
        </InFront>
    ));
}
