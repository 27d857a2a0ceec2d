import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { FromWorkerPage, ToWorkerPage } from './messages';
import { putTogether, takeApart } from './pieces';
import { replyTo } from './replyTo';

const received: Uint8Array[] = [];
const send = (message: FromWorkerPage): void => self.postMessage(message);

self.onmessage = ({ data }: MessageEvent<ToWorkerPage>) => {
    if (data.type === 'piece') return void received.push(fromBase64(data.base64));
    const reply = replyTo({ ...data.request, input: putTogether(data.request.input, received.splice(0)) });
    if ('code' in reply) return send({ type: 'done', reply });
    const { rest, pieces } = takeApart(reply.output);
    for (const piece of pieces) send({ type: 'piece', base64: toBase64(piece) });
    send({ type: 'done', reply: { output: rest } });
};
