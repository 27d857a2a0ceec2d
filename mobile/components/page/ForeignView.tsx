import { RELOAD_PAST_CACHE } from '@text-editor/core/browser/reloadPastCache';
import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import type { WebViewErrorEvent, WebViewNativeEvent } from 'react-native-webview/lib/WebViewTypes';
import { takeReport, withPrelude } from './foreignHtml';
import type { ForeignState, ForeignViewProps } from './foreignViewProps';

export function ForeignView({ ref, page, label, onState, onReport, style }: ForeignViewProps): ReactElement {
    const webView = useRef<WebView>(null);
    const [life, setLife] = useState(0);
    const askedUrl = useRef('');
    const lastLoaded = useRef<ForeignState>(null);
    const failed = useRef(false);

    function restart(): void {
        lastLoaded.current = null;
        setLife((count) => count + 1);
    }

    function noteLoaded(state: ForeignState): void {
        failed.current = false;
        lastLoaded.current = state;
        onState?.(state);
    }

    // Android shows a page for a failed address. iOS keeps the one before it, and its event describes that one.
    function noteFailure(event: WebViewErrorEvent): void {
        event.preventDefault();
        failed.current = true;
        const onIos = Platform.OS === 'ios' && { url: askedUrl.current, canGoBack: lastLoaded.current !== null };
        onState?.({ ...stateOf(event.nativeEvent, false), ...onIos, error: event.nativeEvent.description });
    }

    useImperativeHandle(ref, () => ({
        goBack() {
            if (Platform.OS === 'ios' && failed.current && lastLoaded.current) noteLoaded(lastLoaded.current);
            else webView.current?.goBack();
        },
        goForward: () => webView.current?.goForward(),
        reload() {
            if (!lastLoaded.current) restart();
            else if (Platform.OS === 'ios') webView.current?.injectJavaScript(RELOAD_PAST_CACHE);
            else webView.current?.reload();
        },
    }));

    // With no `onMessage`, a site gets no bridge at all.
    const content: WebViewProps =
        'url' in page
            ? {
                  source: { uri: page.url },
                  onShouldStartLoadWithRequest: ({ url }) => /^(?:https?|about):/i.test(url),
                  onLoadStart: ({ nativeEvent }) => void (askedUrl.current = nativeEvent.url),
                  onLoadProgress: ({ nativeEvent }) => {
                      if (!failed.current && /^https?:/.test(nativeEvent.url))
                          onState?.(stateOf(nativeEvent, nativeEvent.progress < 1));
                  },
                  onLoad: ({ nativeEvent }) => noteLoaded(stateOf(nativeEvent, false)),
                  onError: noteFailure,
                  cacheEnabled: Platform.OS !== 'android',
              }
            : {
                  source: { html: withPrelude(page.html) },
                  onShouldStartLoadWithRequest: ({ url }) => url.startsWith('about:'),
                  onMessage: ({ nativeEvent }) => takeReport(nativeEvent.data, onReport),
              };
    return (
        <View style={style}>
            <WebView
                key={life}
                ref={webView}
                accessibilityLabel={label}
                // An address outside the whitelist would go to another app, so all pass on to our own check.
                originWhitelist={['*']}
                allowFileAccess={false}
                setSupportMultipleWindows={false}
                onContentProcessDidTerminate={restart}
                onRenderProcessGone={restart}
                {...content}
            />
        </View>
    );
}

function stateOf({ url, canGoBack, canGoForward }: WebViewNativeEvent, loading: boolean): ForeignState {
    return { url, loading, canGoBack, canGoForward };
}
