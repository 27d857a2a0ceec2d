import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ask } from '@/components/ui/overlays';
import { useTargets } from './useTargets';

const mockOpenTerminal = jest.fn();
const mockForAddress = jest.fn(async () => ({ id: 'web' }));
jest.mock('@react-navigation/native', () => ({ useNavigation: jest.fn() }));
jest.mock('@/components/ui/overlays', () => ({ ask: jest.fn(), attempt: (work) => work() }));
jest.mock('./useOpenFile', () => ({ useOpenFile: jest.fn() }));
jest.mock('./useOpenTerminal', () => ({ useOpenTerminal: () => mockOpenTerminal }));
jest.mock('./useServices', () => ({ useServices: () => ({ connections: { forAddress: mockForAddress } }) }));

test('a link saves and opens nothing until the user agrees', async () => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('sftp://deploy:s3cret@example.org/etc/a%20b');
    const listen = jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} });
    ask.mockResolvedValueOnce(null).mockResolvedValueOnce('Connect');

    renderHook(useTargets);
    await waitFor(() => expect(ask).toHaveBeenCalled());
    expect(ask.mock.calls[0][0].message).toContain('as deploy@example.org and open /etc/a b.');

    await act(async () => listen.mock.calls[0][1]({ url: 'ssh://admin@example.net:2222' }));
    await waitFor(() => expect(mockOpenTerminal.mock.calls).toEqual([['web']]));
    expect(mockForAddress.mock.calls).toEqual([
        [{ username: 'admin', host: 'example.net', port: 2222 }, 'SSH', undefined],
    ]);
});
