import { act, renderHook } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { useLinkUpkeep } from './useLinkUpkeep';
import { useServers } from './useServers';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock('react-native-background-actions', () => ({ start: jest.fn(async () => {}) }));
jest.mock('@/components/ui/overlays', () => ({ attempt: (work) => work(), toast: jest.fn() }));

const appListeners = new Set();
const services = { logins: { checkLinks: jest.fn() } };
const setOpenLinks = (openLinks) => act(async () => useServers.setState({ openLinks }));

function moveApp(state) {
    AppState.currentState = state;
    appListeners.forEach((listener) => listener(state));
}

beforeEach(() => {
    jest.clearAllMocks();
    AppState.addEventListener = (_, listener) => {
        appListeners.add(listener);
        return { remove: () => appListeners.delete(listener) };
    };
    moveApp('active');
    useServers.setState({ openLinks: 0 });
    renderHook(() => useLinkUpkeep(services));
});

test('checks the links on coming back, and on each new network', () => {
    moveApp('background');
    expect(services.logins.checkLinks).not.toHaveBeenCalled();
    moveApp('active');
    expect(services.logins.checkLinks).toHaveBeenCalledTimes(1);

    const [onNetwork] = addNetworkStateListener.mock.lastCall;
    for (const type of ['WIFI', 'WIFI', 'NONE', 'WIFI', 'CELLULAR']) onNetwork({ type, isConnected: type !== 'NONE' });
    expect(services.logins.checkLinks).toHaveBeenCalledTimes(4);
});

if (Platform.OS === 'android') {
    test('runs one service for as long as any link is open', async () => {
        await setOpenLinks(1);
        const ended = jest.fn();
        void BackgroundService.start.mock.lastCall[0]().then(ended);
        await setOpenLinks(2);
        moveApp('active');
        expect(BackgroundService.start).toHaveBeenCalledTimes(1);
        expect(ended).not.toHaveBeenCalled();

        await setOpenLinks(0);
        expect(ended).toHaveBeenCalled();
    });

    test('starts the service on return if a link opened in the background', async () => {
        moveApp('background');
        await setOpenLinks(1);
        expect(BackgroundService.start).not.toHaveBeenCalled();

        moveApp('active');
        expect(BackgroundService.start).toHaveBeenCalledTimes(1);
    });
} else {
    test('starts no service', async () => {
        await setOpenLinks(1);
        expect(BackgroundService.start).not.toHaveBeenCalled();
    });
}
