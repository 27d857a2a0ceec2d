import { Failure } from '@text-editor/core/failure';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Overlay } from './overlay/Overlay';
import { OverlayHost } from './overlay/OverlayHost';
import { ask, askText, attempt } from './overlays';

jest.mock('./Icon', () => ({ Icon: () => null }));
jest.useFakeTimers();

beforeEach(() => render(<OverlayHost />));

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a question stacks on a dialog, and going back closes only the question', async () => {
    const answers = [];
    await act(
        async () =>
            void askText({ title: 'Rename', label: 'Name', confirm: 'Done' }).then((text) => answers.push(text)),
    );
    fireEvent.changeText(screen.getByLabelText('Name'), 'a.txt');
    await act(async () => void ask({ title: 'Taken', actions: ['Replace'] }).then((action) => answers.push(action)));

    const modals = screen.UNSAFE_queryAllByType(Modal);
    expect(modals).toHaveLength(Platform.OS === 'ios' ? 0 : 2);
    await act(async () =>
        fireEvent(screen.getByText('Taken'), modals.length > 0 ? 'requestClose' : 'accessibilityEscape'),
    );
    await press('Done');
    expect(answers).toEqual([null, 'a.txt']);
});

test('slow work shows progress, then its failure; a cancellation shows nothing', async () => {
    await act(() => attempt(() => Promise.reject(new Failure('cancelled', 'Cancelled.'))));
    expect(screen.queryByRole('alert')).toBeNull();

    let fail;
    void attempt(() => new Promise((_, reject) => (fail = reject)));
    expect(screen.queryByText('Working…')).toBeNull();
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.getByText('Working…')).toBeTruthy();

    await act(async () => fail(new Failure('disk-full', 'The disk is full.')));
    expect(screen.queryByText('Working…')).toBeNull();
    expect(screen.getByRole('alert')).toHaveTextContent('The disk is full.');
});

test.each([
    ['bottom', { paddingLeft: 30, paddingRight: 48, paddingBottom: 24 }],
    ['center', { paddingBottom: 24 }],
])("a panel at the %s stays clear of the system's bars on a phone on its side", (placement, clearance) => {
    render(
        <SafeAreaInsetsContext value={{ top: 0, left: 30, right: 48, bottom: 24 }}>
            <Overlay label="Sheet" placement={placement} onClose={() => {}} />
        </SafeAreaInsetsContext>,
    );

    const styles = screen.UNSAFE_getAllByType(View).map(({ props }) => StyleSheet.flatten(props.style));
    expect(styles).toContainEqual(expect.objectContaining(clearance));
});
