import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { PageView } from '@/components/page/PageView';
import { startNoting } from './screenEvents';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

const endApp = jest.fn();
const note = jest.fn(async () => {});

beforeAll(() => {
    ErrorUtils.setGlobalHandler(endApp);
    startNoting({ note, read: async () => null });
});

test('a web view that the system ended is noted', async () => {
    await render(<PageView html="" label="Editor" onMessage={() => {}} />);
    await fireEvent(screen.getByLabelText('Editor'), 'renderProcessGone');
    expect(note).toHaveBeenLastCalledWith({ kind: 'page-died' });
});

test('a crash is noted by its kind before the app ends, which a stuck log does not prevent', async () => {
    note.mockReturnValueOnce(new Promise(() => {}));
    const error = new RangeError('/etc/passwd');
    ErrorUtils.getGlobalHandler()(error, true);
    expect(note).toHaveBeenLastCalledWith({ kind: 'crash', error: 'RangeError', fatal: true });
    expect(endApp).not.toHaveBeenCalled();
    await waitFor(() => expect(endApp).toHaveBeenCalledWith(error, true));
});
