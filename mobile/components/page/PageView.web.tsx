import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { PageViewProps } from './pageViewProps';

export function PageView<ToPage, FromPage>({
    ref,
    html,
    label,
    onMessage,
    style,
}: PageViewProps<ToPage, FromPage>): ReactElement {
    const frame = useRef<HTMLIFrameElement>(null);

    useImperativeHandle(
        ref,
        () => ({
            post: (message) => frame.current?.contentWindow?.postMessage(message, '*'),
            focus: () => frame.current?.contentWindow?.focus(),
        }),
        [],
    );

    const receive = useEffectEvent(({ source, data }: MessageEvent<FromPage>) => {
        // Every sandboxed frame has the origin "null", so only the source tells ours from a stranger's.
        if (source && source === frame.current?.contentWindow) onMessage(data);
    });
    useEffect(() => {
        const listener = (event: MessageEvent<FromPage>): void => receive(event);
        window.addEventListener('message', listener);
        return () => window.removeEventListener('message', listener);
    }, []);

    return (
        <View style={style}>
            <iframe ref={frame} title={label} srcDoc={html} sandbox="allow-scripts" style={FRAME_STYLE} />
        </View>
    );
}

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;
