import type { JobRequest } from '@text-editor/core/worker/jobs';
import { WORKER_DIED } from '@text-editor/core/worker/worker';
import html from '@text-editor/pages/html/worker';
import type { FromWorkerPage } from '@text-editor/pages/worker/messages';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { type PageJob, usePageJobs } from '@/platform/pageWorker';
import { PageView } from './PageView';
import type { PageHandle } from './pageViewProps';

/** Where a phone does its heavy work, as a WebView has the JIT that Hermes lacks. Mount it once. */
export function WorkerPages(): ReactNode {
    return usePageJobs(({ jobs }) => jobs).map((job) => <WorkerPage key={job.id} job={job} />);
}

function WorkerPage({ job }: { job: PageJob }): ReactNode {
    const page = useRef<PageHandle<JobRequest>>(null);
    const started = useRef(false);

    function receive(message: FromWorkerPage): void {
        if (message.type === 'done') return job.finish(message.reply);
        // The page died and was loaded again. The job may be what killed it.
        if (started.current) return job.finish(WORKER_DIED);
        started.current = true;
        page.current?.post(job.request);
    }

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
