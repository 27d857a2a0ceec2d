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
    const port = useRef<MessagePort>(null);

    useImperativeHandle(
        ref,
        () => ({
            post: (message) => port.current?.postMessage(message),
            // Chromium can lose a focus given while the page loads, and then ignores every later one.
            focus: () => void (port.current && frame.current?.contentWindow?.focus()),
        }),
        [],
    );

    const receive = useEffectEvent((message: FromPage) => onMessage(message));
    useEffect(() => {
        const listener = ({ source, ports: [offered] }: MessageEvent): void => {
            // Every sandboxed frame has the origin "null", so only the source tells ours from a stranger's.
            if (!offered || !source || source !== frame.current?.contentWindow) return;
            port.current?.close();
            port.current = offered;
            offered.onmessage = ({ data }: MessageEvent<FromPage>) => receive(data);
        };
        window.addEventListener('message', listener);
        return () => {
            window.removeEventListener('message', listener);
            port.current?.close();
        };
    }, []);

    return (
        <View style={style}>
            <iframe ref={frame} title={label} srcDoc={html} sandbox="allow-scripts" style={FRAME_STYLE} />
        </View>
    );
}

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;
