import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { useTargets } from '@/hooks/useTargets';
import { useTheme } from '@/hooks/useTheme';
import { useWorkspace } from '@/hooks/useWorkspace';
import { EditorScreen } from '@/screens/EditorScreen';
import { FilesScreen } from '@/screens/FilesScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 54;
const ICONS = { Files: 'files', Editor: 'editor', Settings: 'settings' } as const;

export function TabNavigator(): ReactElement {
    const { colors } = useTheme();
    const { bottom } = useSafeAreaInsets();
    const [hasTabs] = useState(() => useWorkspace.getState().workspace.tabIds.length > 0);
    useTargets();

    return (
        <Tabs.Navigator
            initialRouteName={hasTabs ? 'Editor' : 'Files'}
            backBehavior="firstRoute"
            // A detached WebView may be put to sleep.
            detachInactiveScreens={false}
            screenOptions={({ route }) => ({
                headerShown: false,
                tabBarHideOnKeyboard: true,
                tabBarStyle: { height: BAR_HEIGHT + bottom },
                tabBarAccessibilityLabel: route.name,
                tabBarInactiveTintColor: colors.supporting,
                tabBarIcon: ({ focused }) => <Icon name={ICONS[route.name]} tone={focused ? 'accent' : 'supporting'} />,
            })}
        >
            <Tabs.Screen name="Files" component={FilesScreen} />
            {/* Mounted from the start, so that its page is ready when the first file opens. */}
            <Tabs.Screen name="Editor" component={EditorScreen} options={{ lazy: false }} />
            <Tabs.Screen name="Settings" component={SettingsScreen} />
        </Tabs.Navigator>
    );
}
