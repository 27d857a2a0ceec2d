declare global {
    interface Window {
        ReactNativeWebView?: { postMessage(data: string): void };
    }
}

/** The page's end of its line to the app, in a WebView and in a sandboxed frame alike. Messages are JSON data. */
export function connectToApp<Incoming, Outgoing>(receive: (message: Incoming) => void): (message: Outgoing) => void {
    const webView = window.ReactNativeWebView;
    if (webView) {
        // Android dispatches on the document and iOS on the window; capturing on the window hears both.
        window.addEventListener('message', ({ data }) => receive(JSON.parse(data as string) as Incoming), true);
        return (message) => webView.postMessage(JSON.stringify(message));
    }
    window.addEventListener('message', ({ source, data }) => {
        if (source === window.parent) receive(data as Incoming);
    });
    return (message) => window.parent.postMessage(message, '*');
}
