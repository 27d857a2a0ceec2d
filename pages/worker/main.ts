// Android runs all of an app's pages on one thread, so even this hidden one hands its jobs to a Web Worker.
import { connectToApp } from '../shared/appChannel';
import type { FromWorkerPage, ToWorkerPage } from './messages';
import source from './thread?worker';

const thread = new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));
const send = connectToApp<ToWorkerPage, FromWorkerPage>((message) => thread.postMessage(message));
thread.onmessage = ({ data }: MessageEvent<FromWorkerPage>) => send(data);
thread.onerror = () => send({ type: 'died' });
send({ type: 'ready' });
