import { act, render, screen } from '@testing-library/react-native';
import { pageWorker } from '@/platform/pageWorker';
import { WorkerPages } from './WorkerPages';

const mockPosted = [];
jest.mock('@text-editor/pages/html/worker', () => '', { virtual: true });
jest.mock('react-native-quick-base64', () => ({
    fromByteArray: (bytes) => Buffer.from(bytes).toString('base64'),
    toByteArray: (text) => new Uint8Array(Buffer.from(text, 'base64')),
}));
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
