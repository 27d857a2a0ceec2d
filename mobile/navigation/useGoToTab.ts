import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabRoutes } from './routes';

type GoToTab = <Name extends keyof TabRoutes>(name: Name, params?: TabRoutes[Name]) => void;

/** Brings a tab to the front, closing any screens that lie over the tabs. */
export function useGoToTab(): GoToTab {
    const navigation = useNavigation();
    return useCallback(
        (screen, params) => {
            // By way of the stack, both navigators render twice.
            const direct = navigation.getState()?.type === 'tab' && navigation.getParent()?.isFocused();
            navigation.dispatch(
                direct
                    ? CommonActions.navigate(screen, params)
                    : CommonActions.navigate('Tabs', { screen, params }, { pop: true }),
            );
        },
        [navigation],
    );
}
