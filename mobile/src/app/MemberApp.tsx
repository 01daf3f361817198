import { SECOND } from '@ambufleet/core/time';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, getFocusedRouteNameFromRoute, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useProfile } from '../data/session/useProfile';
import { MENU_ROUTE, navigationRef } from '../navigation/go';
import { useT } from '../text/i18n';
import { color } from '../theme';
import { useLayout } from '../theme/useLayout';
// It must hear the browser's Back before the navigator does.
import '../ui/useBackGuard';
import { cardHistory } from './cardHistory';
import { DeskServices } from './DeskServices';
import { linkingFor } from './linking';
import { MemberServices } from './MemberServices';
import { Page, screenCode } from './Page';
import { Rail } from './Rail';
import { screensFor, type MenuScreen, type RoleScreens } from './registry';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: color.brand, background: color.surface },
};

function MenuPages({ menu }: { menu: MenuScreen[] }) {
  const { isWide } = useLayout();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      UNSTABLE_router={cardHistory(menu)}
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !isWide && <TabBar menu={menu} current={state.routes[state.index]?.name} />}
    >
      {menu.map((screen) => (
        <Tabs.Screen key={screen.name} name={screen.name} options={{ title: screen.title }}>
          {() => <Page screen={screen} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

/** Fetches the role's other screens once the first is up, so that they open at once and with no network. */
function usePreloadedScreens({ menu, pushed }: RoleScreens) {
  const client = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(async () => {
      for (const screen of [...pushed, ...menu]) await client.prefetchQuery(screenCode(screen));
    }, 2 * SECOND);
    return () => clearTimeout(timer);
  }, [client, menu, pushed]);
}

/** The signed-in app: the role's menu pages, and a stack of pages opened over them. */
export function MemberApp() {
  // The screens' titles follow the language.
  useT();
  const { role } = useProfile().user;
  const { isWide } = useLayout();
  const screens = useMemo(() => screensFor(role), [role]);
  const linking = useMemo(() => linkingFor(screens), [screens]);
  usePreloadedScreens(screens);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · Ambufleet` : 'Ambufleet'),
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({
          state: {
            routes: [base],
          },
          children,
        }) => (
          <View style={{ flex: 1, flexDirection: 'row' }}>
            {isWide && (
              <Rail
                menu={screens.menu}
                current={(base && getFocusedRouteNameFromRoute(base)) ?? screens.menu[0]?.name}
              />
            )}
            <View role="main" style={{ flex: 1 }}>
              {children}
            </View>
          </View>
        )}
      >
        <Stack.Screen name={MENU_ROUTE}>{() => <MenuPages menu={screens.menu} />}</Stack.Screen>
        {screens.pushed.map((screen) => (
          <Stack.Screen key={screen.name} name={screen.name} options={{ title: screen.title }}>
            {() => <Page screen={screen} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
      <MemberServices />
      {(role === 'admin' || role === 'dispatcher') && <DeskServices />}
    </NavigationContainer>
  );
}
