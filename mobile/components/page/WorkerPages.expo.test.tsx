import { act, render, screen, waitFor } from '@testing-library/react-native';
import { pageWorker } from '@/platform/pageWorker';
import { WorkerPages } from './WorkerPages';

const mockPosted = [];
jest.mock('@text-editor/pages/html/worker', () => '', { virtual: true });
jest.mock('react-native-webview', () => ({
    WebView: function WebView({ ref, onMessage }) {
        const { View } = require('react-native');
        require('react').useImperativeHandle(ref, () => ({ postMessage: (text) => mockPosted.push(JSON.parse(text)) }));
        return <View testID="page" onMessage={onMessage} />;
    },
}));

const page = () => screen.queryByTestId('page', { includeHiddenElements: true });
const say = (message) => act(async () => page().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

it.each([
    ['its result', { type: 'done', reply: { output: 'made' } }, 'made'],
    ['a failure if the page dies', { type: 'ready' }, 'The work was interrupted. Try again.'],
])('mounts a page for the length of a job, and gives %s', async (_, last, expected) => {
    render(<WorkerPages />);
    expect(page()).toBeNull();
    let outcome;
    act(() => void (outcome = pageWorker.run('generateKey', null).catch(({ message }) => message)));
    await say({ type: 'ready' });
    await say(last);
    expect([await outcome, mockPosted.splice(0), page()]).toEqual([
        expected,
        [{ type: 'job', request: { name: 'generateKey', input: null } }],
        null,
    ]);
});

it('carries bytes in pieces both ways, and removes the page of a session that is stopped in a job', async () => {
    render(<WorkerPages />);
    let session;
    act(() => void (session = pageWorker.start()));
    const first = session.run('replaceInFile', { count: 1, bytes: new Uint8Array(300_000) });
    await say({ type: 'ready' });
    await waitFor(() => expect(mockPosted.map(({ type }) => type)).toEqual(['piece', 'piece', 'job']));
    expect(mockPosted.splice(0)[2].request.input).toEqual({ count: 1 });
    for (const base64 of ['AQ==', 'Ag==']) await say({ type: 'piece', base64 });
    await say({ type: 'done', reply: { output: {} } });
    expect([...(await first).bytes]).toEqual([1, 2]);

    const second = session.run('generateKey', null).catch(({ code }) => code);
    await act(async () => session.stop());
    expect([await second, page()]).toEqual(['cancelled', null]);
});
