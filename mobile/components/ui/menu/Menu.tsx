import type { ReactNode } from 'react';
import { Platform, processColor, StyleSheet, View } from 'react-native';
import ContextMenu, { type ContextMenuAction } from 'react-native-context-menu-view';
import { TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { ICONS } from '../icons';
import type { MenuItem, MenuProps } from './menuItems';

/** iOS draws dividers between nameless submenus that are shown in line. */
function inGroups(items: MenuItem[]): MenuItem[] {
    const groups: MenuItem[][] = [];
    for (const item of items) {
        if (item.startsGroup || groups.length === 0) groups.push([]);
        groups.at(-1)?.push(item.items ? { ...item, items: inGroups(item.items) } : item);
    }
    return groups.map((group) => ({ label: '', items: group }));
}

function toAction({ label, icon, checked, destructive, disabled, items }: MenuItem, danger: string): ContextMenuAction {
    const common = {
        destructive: Boolean(destructive),
        disabled: Boolean(disabled),
        ...(items && { actions: items.map((item) => toAction(item, danger)) }),
    };
    // The library draws no tick on Android.
    if (Platform.OS === 'android') return { ...common, title: checked ? `${label}  ✓` : label };
    return {
        ...common,
        title: label,
        selected: Boolean(checked),
        inlineChildren: label === '',
        systemIcon: icon && ICONS[icon].symbol,
        // It paints over the system's red, and converts only the colours of top-level items.
        titleColor: destructive ? (processColor(danger) as unknown as string) : undefined,
    };
}

function itemAt(items: MenuItem[] | undefined, [index = 0, ...rest]: number[]): MenuItem | undefined {
    const item = items?.[index];
    return rest.length > 0 ? itemAt(item?.items, rest) : item;
}

/** The system's own menu. */
export function Menu({ label, items, trigger = 'tap', style, children }: MenuProps): ReactNode {
    const { colors } = useTheme();
    const tree = Platform.OS === 'ios' ? inGroups(items) : items;
    // A screen reader's tap does not open Android's menu, so the items are also offered as actions.
    const commands = items.flatMap((item) => item.items ?? item).filter(({ disabled }) => !disabled);
    return (
        <ContextMenu
            actions={tree.map((item) => toAction(item, colors.danger))}
            dropdownMenuMode={trigger === 'tap'}
            previewBackgroundColor={colors.page}
            // Android gives a path only for the items of a submenu.
            onPress={({ nativeEvent }) => itemAt(tree, nativeEvent.indexPath ?? [nativeEvent.index])?.onSelect?.()}
        >
            {trigger === 'tap' ? (
                <View
                    accessible
                    role="button"
                    aria-label={label}
                    accessibilityActions={commands.map((item, index) => ({ name: `${index}`, label: item.label }))}
                    onAccessibilityAction={({ nativeEvent }) => commands[Number(nativeEvent.actionName)]?.onSelect?.()}
                    style={[styles.target, style]}
                >
                    {children}
                </View>
            ) : (
                <View collapsable={false} style={style}>
                    {children}
                </View>
            )}
        </ContextMenu>
    );
}

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
