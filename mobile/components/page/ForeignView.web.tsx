import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { takeReport, withPrelude } from './foreignHtml';
import type { ForeignViewProps } from './foreignViewProps';

// A site keeps its own origin, which its modules, fonts and storage need. The host lets no frame load the app's.
const SITE_SANDBOX = 'allow-scripts allow-forms allow-same-origin';

export function ForeignView({ ref, page, label, onState, onReport, style }: ForeignViewProps): ReactElement {
    const frame = useRef<HTMLIFrameElement>(null);
    const loaded = useRef(false);
    const [life, setLife] = useState(0);
    const url = 'url' in page ? page.url : null;

    function restart(): void {
        loaded.current = false;
        setLife((count) => count + 1);
        onState?.({ url, loading: true, canGoBack: false, canGoForward: false });
    }
    // A frame's history is closed to us, so the only way back is to the address that it was given.
    useImperativeHandle(ref, () => ({ goBack: restart, goForward: () => {}, reload: restart }));

    function noteLoad(): void {
        const left = loaded.current;
        loaded.current = true;
        onState?.({ url: left ? null : url, loading: false, canGoBack: left, canGoForward: false });
    }

    const receive = useEffectEvent(({ source, data }: MessageEvent) => {
        if (url === null && source && source === frame.current?.contentWindow) takeReport(data, onReport);
    });
    useEffect(() => {
        const listener = (event: MessageEvent): void => receive(event);
        window.addEventListener('message', listener);
        return () => window.removeEventListener('message', listener);
    }, []);

    const content =
        'url' in page
            ? // A frame without credentials sees none of the user's cookies, and is kept out of the cache.
              { sandbox: SITE_SANDBOX, credentialless: 'true', src: page.url, onLoad: noteLoad }
            : { sandbox: 'allow-scripts', srcDoc: withPrelude(page.html) };
    return (
        <View style={style}>
            <iframe
                key={`${life} ${url}`}
                ref={frame}
                title={label}
                referrerPolicy="no-referrer"
                style={FRAME_STYLE}
                {...content}
            />
        </View>
    );
}

// A page that sets no background expects white.
const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0, background: 'white' } as const;
