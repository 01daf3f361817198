import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { MENU_ROUTE } from '../navigation/go';
import type { ScreenEntry } from '../navigation/routes';
import type { RoleScreens } from './registry';

/** The server's API owns the root, so pages live under `/app`. */
const BASE = Platform.OS === 'web' ? 'app' : undefined;

function pathsOf(screens: ScreenEntry[]) {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

export function linkingFor({
  menu,
  pushed,
}: RoleScreens): LinkingOptions<Record<string, NavigatorScreenParams<ParamListBase>>> {
  return {
    prefixes: [createURL('/')],
    config: { path: BASE, screens: { [MENU_ROUTE]: { screens: pathsOf(menu) }, ...pathsOf(pushed) } },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      if (!state || state.routes[0]?.name === MENU_ROUTE) return state;
      // A page opened by its URL has its list beneath it, so that Back leads somewhere sensible.
      const parent = menu.find((screen) => path.includes(`/${screen.path}/`));
      const beneath = { name: MENU_ROUTE, state: parent && { routes: [{ name: parent.name }] } };
      return { index: 1, routes: [beneath, ...state.routes] };
    },
  };
}
