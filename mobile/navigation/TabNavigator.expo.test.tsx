import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, StyleSheet } from 'react-native';
import { TabNavigator } from './TabNavigator';

jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('@/components/terminal/TerminalDock', () => ({ TerminalDock: ({ children }) => children }));
jest.mock('@/hooks/useTargets', () => ({ useTargets() {} }));
jest.mock('@/screens/EditorScreen', () => ({ EditorScreen: () => require('react').createElement('EditorPage') }));
jest.mock('@/screens/FilesScreen', () => ({ FilesScreen: () => null }));
jest.mock('@/screens/SettingsScreen', () => ({ SettingsScreen: () => null }));
jest.mock('@/screens/TerminalScreen', () => ({ TerminalScreen: () => null }));
jest.useFakeTimers();

beforeEach(async () => {
    render(
        <NavigationContainer>
            <TabNavigator />
        </NavigationContainer>,
    );
    await act(async () => {});
});

test('the editor keeps its native views behind another tab', () => {
    for (let view = screen.UNSAFE_getByType('EditorPage'); view; view = view.parent) {
        expect(StyleSheet.flatten(view.props.style)?.display).not.toBe('none');
        expect(view.props.activityState).not.toBe(0);
    }
});

test('a field gives up the keyboard when its tab is left', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await act(async () => fireEvent.press(screen.getByLabelText('Settings')));
    expect(dismiss).toHaveBeenCalledTimes(1);
});
