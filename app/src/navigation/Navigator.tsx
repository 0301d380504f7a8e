import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashBoundary } from '@/components';
import { useColors, useScheme } from '@/theme';
import { useDirectory } from './directory';
import { Frame } from './Frame';
import { Guard } from './Guard';
import { incomingLinks } from './incoming-links';
import { registry } from './registry';
import type { Routes, ScreenName } from './types';
import { navigationRef, switchTo } from './useLinks';

const Stack = createNativeStackNavigator<Routes>();
const SCREEN_NAMES = Object.keys(registry) as ScreenName[];

export function Navigator() {
  const { t } = useTranslation();
  const { linkConfig, landing } = useDirectory();
  const colors = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const linking = useMemo(
    () => ({ prefixes: ['payments-admin://'], config: linkConfig, ...incomingLinks }),
    [linkConfig],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ formatter: () => t('kit.appName') }}
    >
      <Stack.Navigator
        initialRouteName={landing}
        screenOptions={({ navigation, route }) => ({
          headerShown: false,
          // Switching destination replaces the stack, and should not look like going deeper.
          animation: navigation.getState().routes[0]?.key === route.key ? 'none' : 'default',
        })}
        layout={({ state, children }) => <Frame route={state.routes[state.index]}>{children}</Frame>}
        screenLayout={({ route, children }) => (
          <CrashBoundary onRecover={() => switchTo(landing)}>
            <Guard name={route.name}>{children}</Guard>
          </CrashBoundary>
        )}
      >
        {SCREEN_NAMES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={registry[name].getComponent as () => ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
