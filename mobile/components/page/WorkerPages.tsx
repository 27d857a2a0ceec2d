import html from '@text-editor/pages/html/worker';
import type { FromWorkerPage, ToWorkerPage } from '@text-editor/pages/worker/messages';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { type PageThread, usePageThreads } from '@/platform/pageWorker';
import { PageView } from './PageView';
import type { PageHandle } from './pageViewProps';

/** Where a phone does its heavy work, as a WebView has the JIT that Hermes lacks. Mount it once. */
export function WorkerPages(): ReactNode {
    return usePageThreads(({ threads }) => threads).map((thread) => <WorkerPage key={thread.id} thread={thread} />);
}

function WorkerPage({ thread }: { thread: PageThread }): ReactNode {
    const page = useRef<PageHandle<ToWorkerPage>>(null);
    const receive = (message: FromWorkerPage): void => thread.receive(message, (next) => page.current?.post(next));

    return (
        <View aria-hidden style={styles.hidden}>
            <PageView ref={page} html={html} label="Worker" onMessage={receive} style={styles.page} />
        </View>
    );
}

// A WebView with no size may never be started.
const styles = StyleSheet.create({
    hidden: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
    page: { width: 1, height: 1 },
});
