// Android runs all of an app's pages on one thread, so even this hidden one hands its job to a Web Worker.
import type { JobReply, JobRequest } from '@text-editor/core/worker/jobs';
import { WORKER_DIED } from '@text-editor/core/worker/worker';
import { connectToApp } from '../shared/appChannel';
import type { FromWorkerPage } from './messages';
import source from './thread?worker';

const send = connectToApp<JobRequest, FromWorkerPage>((request) => {
    const thread = new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));
    thread.onmessage = ({ data }: MessageEvent<JobReply>) => send({ type: 'done', reply: data });
    thread.onerror = () => send({ type: 'done', reply: WORKER_DIED });
    thread.postMessage(request);
});
send({ type: 'ready' });
