import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setServerAddress } from '../../data/session/serverAddress';
import { currentProfile } from '../../data/session/session';
import { Refusal } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/render';
import { sampleProfile } from '../../testing/samples';
import { SignInScreen } from './SignInScreen';

test('a phone asks for its server at first launch', async () => {
  renderScreen(<SignInScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Connect' }));
  expect(await screen.findByText(/^Enter an address that looks like/)).toBeOnTheScreen();
});

test('an unknown number is refused, and a known one signs in with its code', async () => {
  setServerAddress('https://dispatch.example.in');
  const unknown = new Refusal(403, { code: 'not_invited', message: 'Ask your admin to invite you' });
  const requests = renderScreen(<SignInScreen />, {
    answers: {
      'POST /auth/otp': ({ body }) => (body.phone === '+919800000001' ? { sentBy: 'sms' } : unknown),
      'POST /auth/verify': { token: 'secret' },
      'GET /me': sampleProfile('driver'),
    },
  });
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '98000 00002');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByText('Ask your admin to invite you');

  fireEvent.changeText(screen.getByLabelText('Mobile number'), '098000-00001');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('Code'), '123 456');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(currentProfile.get()?.user.role).toBe('driver'));
  expect(requests.at(-1).headers.Authorization).toBe('Bearer secret');
});
