import type { NavigationAction, ParamListBase, Router, TabNavigationState } from '@react-navigation/native';
import type { ScreenEntry } from '../navigation/routes';

type Tabs = TabNavigationState<ParamListBase>;

function hasCard(screens: readonly ScreenEntry[], { routes, index }: Tabs): boolean {
  const { name, params = {} } = routes[index]!;
  const cardParams = screens.find((screen) => screen.name === name)?.cardParams;
  return Object.entries(params).some(([param, value]) => value && cardParams?.includes(param));
}

function withCardStep(screens: readonly ScreenEntry[], before: Tabs, after: Tabs): Tabs {
  const isInPlace = before.index === after.index && before.history.length === after.history.length;
  const isOpen = hasCard(screens, after);
  if (!isInPlace || isOpen === hasCard(screens, before)) return after;
  const { key, params } = before.routes[before.index]!;
  const [earlier, present] = [after.history.slice(0, -1), after.history.slice(-1)];
  if (isOpen) return { ...after, history: [...earlier, { type: 'route', key, params }, ...present] };
  // A card that a link opened from another page added no step.
  return earlier.at(-1)?.key === key ? { ...after, history: [...earlier.slice(0, -1), ...present] } : after;
}

/** Makes an open card one step of the menu's history, for the browser's Back and Android's alike. */
export function cardHistory(screens: readonly ScreenEntry[]) {
  return <Action extends NavigationAction>(router: Router<Tabs, Action>): Partial<Router<Tabs, Action>> => ({
    getStateForAction(before, action, options) {
      const after = router.getStateForAction(before, action, options);
      return after?.stale === false ? withCardStep(screens, before, after) : after;
    },
  });
}
