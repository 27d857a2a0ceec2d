import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Transfers } from '@/components/files/Transfers';
import { LoginPrompts } from '@/components/login/LoginPrompts';
import { OverlayHost } from '@/components/ui/overlay/OverlayHost';
import { useTheme } from '@/hooks/useTheme';
import { BrowserScreen } from '@/screens/BrowserScreen';
import { CompareScreen } from '@/screens/CompareScreen';
import { ConnectionScreen } from '@/screens/ConnectionScreen';
import { DiagnosticsScreen } from '@/screens/DiagnosticsScreen';
import { GitScreen } from '@/screens/GitScreen';
import { GrepScreen } from '@/screens/GrepScreen';
import { KeysScreen } from '@/screens/KeysScreen';
import { KnownHostsScreen } from '@/screens/KnownHostsScreen';
import { ShortcutsScreen } from '@/screens/ShortcutsScreen';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
    const { dark, colors } = useTheme();
    const theme = {
        ...DefaultTheme,
        dark,
        colors: {
            primary: colors.accent,
            notification: colors.accent,
            background: colors.page,
            card: colors.sheet,
            text: colors.text,
            border: colors.divider,
        },
    };

    return (
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen name="Browser" component={BrowserScreen} />
                <Stack.Screen name="Compare" component={CompareScreen} />
                <Stack.Screen name="Connection" component={ConnectionScreen} />
                <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
                <Stack.Screen name="Git" component={GitScreen} />
                <Stack.Screen name="Grep" component={GrepScreen} />
                <Stack.Screen name="Keys" component={KeysScreen} />
                <Stack.Screen name="KnownHosts" component={KnownHostsScreen} />
                <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
            </Stack.Navigator>
            <LoginPrompts />
            <OverlayHost notice={<Transfers />} />
        </NavigationContainer>
    );
}
