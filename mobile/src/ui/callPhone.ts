import { Linking, Platform } from 'react-native';
import { toastError } from './toast';

export function callPhone(phone: string): void {
  // On the web, Linking would leave an empty tab behind.
  if (Platform.OS === 'web') window.location.assign(`tel:${phone}`);
  else Linking.openURL(`tel:${phone}`).catch(toastError);
}
