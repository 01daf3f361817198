import { fireEvent, render, screen } from '@testing-library/react-native';
import { setServerAddress } from '../data/session/serverAddress';
import { startSession } from '../data/session/session';
import { fakeServer, Refusal } from '../testing/fakeServer';
import { pageOf, sampleProfile } from '../testing/samples';
import { App } from './App';

// Jest cannot run a screen's dynamic import.
jest.mock('./registry', () => {
  const { screensFor } = jest.requireActual('./registry');
  const { BookingsScreen } = require('../screens/bookings/BookingsScreen');
  const load = (screen) => ({
    ...screen,
    load: async () => (screen.name === 'Bookings' ? BookingsScreen : () => null),
  });
  return { screensFor: (role) => ({ menu: screensFor(role).menu.map(load), pushed: [] }) };
});

test('a phone gets tabs for its role, and returns to sign-in when the server ends the session', async () => {
  jest.useFakeTimers();
  setServerAddress('https://dispatch.example.in');
  const answers = {
    'GET /me': sampleProfile('dispatcher'),
    'GET /bookings': pageOf(),
    'GET /hospitals': pageOf(),
  };
  fakeServer(answers);
  await startSession('secret');
  render(<App />);

  fireEvent.press(await screen.findByRole('button', { name: 'More' }));
  expect(screen.getByRole('link', { name: 'Vehicles' })).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: 'Users' })).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  fireEvent.press(screen.getByRole('link', { name: 'Bookings' }));
  await screen.findByText('No bookings yet – create one');

  answers['GET /bookings'] = new Refusal(401);
  expect(await screen.findByText(/Your session has ended/, {}, { timeout: 6000 })).toBeOnTheScreen();
});
