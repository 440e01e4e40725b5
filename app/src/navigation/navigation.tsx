import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useAccountSync } from '../api/account-sync';
import { useService } from '../api/service';
import { ownerSession } from '../api/sessions';
import { useTranslation } from '../i18n/i18n';
import { useTheme } from '../ui/theme';
import { RouteScreen } from './route-screen';
import { linking, screens, tabs } from './routes';
import { TabBar } from './tab-bar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

/** On the web a tab that is not showing would stay within reach of the keyboard. */
function TabScene({ children }: { children: ReactNode }) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>{children}</View>;
}

function TabsScreen() {
  const [firstTab] = useState(ownerSession.get() ? 'MyKitchen' : 'Browse');
  return (
    <Tab.Navigator
      initialRouteName={firstTab}
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map((route) => (
        <Tab.Screen key={route.name} name={route.name}>
          {() => (
            <TabScene>
              <RouteScreen route={route} />
            </TabScene>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

export function Navigation(): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  useService();
  useAccountSync();
  const appName = t('common.appName');
  return (
    <NavigationContainer
      linking={linking}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      documentTitle={{
        formatter: (options) =>
          typeof options?.title === 'string' && options.title !== appName
            ? `${options.title} · ${appName}`
            : appName,
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabsScreen} />
        {screens.map((route) => (
          <Stack.Screen key={route.name} name={route.name}>
            {() => <RouteScreen route={route} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
