import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import ContextMenu from 'react-native-context-menu-view';
import { Menu } from './Menu';

function showMenu() {
    const chosen = [];
    const item = (label, more) => ({ label, onSelect: () => chosen.push(label), ...more });
    const items = [
        item('Rename'),
        { label: 'Sort by', items: [item('Name', { checked: true }), item('Size')] },
        item('Delete', { startsGroup: true, destructive: true }),
    ];
    render(
        <Menu label="More" items={items}>
            <Text>…</Text>
        </Menu>,
    );
    return { chosen, native: screen.UNSAFE_getByType(ContextMenu).props };
}

const leaves = (actions, path = []) =>
    actions.flatMap((action, index) =>
        action.actions ? leaves(action.actions, [...path, index]) : { ...action, path: [...path, index] },
    );

test('each item of the native menu runs its own action', () => {
    const { chosen, native } = showMenu();
    for (const { path } of leaves(native.actions)) {
        const indexPath = Platform.OS === 'android' && path.length === 1 ? undefined : path;
        native.onPress({ nativeEvent: { index: path.at(-1), indexPath } });
    }
    expect(chosen).toEqual(['Rename', 'Name', 'Size', 'Delete']);
});

test('a checked item has a tick', () => {
    const [, name] = leaves(showMenu().native.actions);
    expect(name).toMatchObject(Platform.OS === 'ios' ? { selected: true } : { title: 'Name  ✓' });
});

test('a screen reader reaches the items as actions', () => {
    const { chosen } = showMenu();
    const button = screen.getByRole('button', { name: 'More' });
    const { name } = button.props.accessibilityActions.find(({ label }) => label === 'Size');
    fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: name } });
    expect(chosen).toEqual(['Size']);
});
