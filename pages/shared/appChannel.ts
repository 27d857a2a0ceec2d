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
    // A port sends at once. A window holds its messages until the sender's task ends, so the two sides would take turns.
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }) => receive(data as Incoming);
    window.parent.postMessage(null, '*', [port2]);
    return (message) => port1.postMessage(message);
}
