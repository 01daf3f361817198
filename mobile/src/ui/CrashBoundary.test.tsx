import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { startCrashReports } from '../platform/crashReports';
import { renderScreen } from '../testing/render';
import { CrashBoundary } from './CrashBoundary';
import { Text } from './Text';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { crashlytics: [] } } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setAttributes: jest.fn(),
}));

test('a build without Firebase’s config file never starts it', () => {
  startCrashReports();
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a crashed screen is reported without its message, and offers a way back', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Constants.expoConfig.extra.crashlytics = ['android', 'ios'];
  startCrashReports();
  let broken = true;
  function Fragile() {
    if (broken) throw new TypeError('Cannot read Asha Verma');
    return <Text>Working</Text>;
  }
  renderScreen(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  expect(recordError.mock.lastCall[1].stack).toMatch(/^TypeError\n/);
  expect(recordError.mock.lastCall[1].stack).not.toContain('Asha');

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Go back' }));
  expect(screen.getByText('Working')).toBeOnTheScreen();
});
