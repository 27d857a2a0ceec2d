import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import type { WebViewNativeEvent } from 'react-native-webview/lib/WebViewTypes';
import { takeReport, withPrelude } from './foreignHtml';
import type { ForeignViewProps } from './foreignViewProps';
import { RELOAD_PAST_CACHE } from './reloadPastCache';

export function ForeignView({ ref, page, label, onState, onReport, style }: ForeignViewProps): ReactElement {
    const webView = useRef<WebView>(null);
    const failedUrl = useRef<string>(null);
    const [restarted, setRestarted] = useState<{ life: number; url?: string }>({ life: 0 });
    const restart = (url?: string): void => setRestarted(({ life }) => ({ life: life + 1, url }));

    useImperativeHandle(ref, () => ({
        goBack: () => webView.current?.goBack(),
        goForward: () => webView.current?.goForward(),
        reload: () => {
            if (Platform.OS === 'android') webView.current?.reload();
            else if (failedUrl.current) restart(failedUrl.current);
            else webView.current?.injectJavaScript(RELOAD_PAST_CACHE);
        },
    }));

    function tell({ url, canGoBack, canGoForward }: WebViewNativeEvent, loading: boolean, error?: string): void {
        onState?.({ url, loading, canGoBack, canGoForward, error });
    }

    // With no `onMessage`, a site gets no bridge at all.
    const content: WebViewProps =
        'url' in page
            ? {
                  source: { uri: restarted.url ?? page.url },
                  onShouldStartLoadWithRequest: ({ url }) => /^(?:https?|about):/i.test(url),
                  onLoadProgress: ({ nativeEvent }) => tell(nativeEvent, nativeEvent.progress < 1),
                  onLoad: ({ nativeEvent }) => tell(nativeEvent, false),
                  onError: ({ nativeEvent }) => tell(nativeEvent, false, nativeEvent.description),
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
                key={restarted.life}
                ref={webView}
                accessibilityLabel={label}
                // An address outside the whitelist would go to another app, so all pass on to our own check.
                originWhitelist={['*']}
                allowFileAccess={false}
                setSupportMultipleWindows={false}
                onContentProcessDidTerminate={() => restart()}
                onRenderProcessGone={() => restart()}
                {...content}
            />
        </View>
    );
}
