import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Provider } from 'react-redux';
import { AppFrame } from '../app/AppFrame';
import { MemberContext } from '../data/session/useProfile';
import { navigationRef } from '../navigation/go';
import { store } from '../platform/store';
import { ToastHost } from '../ui/toast';
import { fakeServer } from './fakeServer';
import { sampleProfile } from './samples';

const Stack = createNativeStackNavigator();

/** Renders one screen on a phone, signed in as `role`, with `answers` as its server. Returns the requests. */
export function renderScreen(element, { role = 'admin', params = {}, answers = {} } = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  const requests = fakeServer(answers);
  const noTimers = { retry: false, gcTime: Infinity };
  render(
    <Provider store={store}>
      <AppFrame>
        <QueryClientProvider
          client={new QueryClient({ defaultOptions: { queries: noTimers, mutations: noTimers } })}
        >
          <MemberContext value={sampleProfile(role)}>
            <NavigationContainer ref={navigationRef}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tested" initialParams={params}>
                  {() => element}
                </Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
            <ToastHost />
          </MemberContext>
        </QueryClientProvider>
      </AppFrame>
    </Provider>,
  );
  return requests;
}
