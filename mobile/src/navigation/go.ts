import {
  createNavigationContainerRef,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { RouteName, Routes } from './routes';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** The route at the bottom of the stack, which holds the menu's pages. */
export const MENU_ROUTE = 'Menu';

type Destination<Name extends RouteName> = object extends Routes[Name]
  ? [name: Name, params?: Routes[Name]]
  : [name: Name, params: Routes[Name]];

function open(name: string, params: object | undefined, how: 'push' | 'replace'): void {
  if (!navigationRef.isReady()) return;
  const pushed = navigationRef.getRootState()?.routeNames.includes(name);
  navigationRef.dispatch(
    pushed
      ? StackActions[how](name, params)
      : StackActions.popTo(MENU_ROUTE, { screen: name, params: params ?? {} }),
  );
}

export function go<Name extends RouteName>(...[name, params]: Destination<Name>): void {
  open(name, params, 'push');
}

/** Leaves a pushed page for another, so that Back skips it. */
export function goInstead<Name extends RouteName>(...[name, params]: Destination<Name>): void {
  open(name, params, 'replace');
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

const NO_PARAMS = {};

/** The page's params, and a function that changes some of them in place, URL included. */
export function useParams<Name extends RouteName>(
  _name: Name,
): [Routes[Name], (change: Partial<Routes[Name]>) => void] {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { params = NO_PARAMS } = useRoute();
  const setParams = useCallback((change: object) => navigation.setParams(change), [navigation]);
  return [params as Routes[Name], setParams];
}

/** For the menu, whose pages need no params. */
export function openMenuPage(name: RouteName): void {
  open(name, undefined, 'push');
}
