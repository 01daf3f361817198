import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { toast } from './toast';

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text);
  toast(copied ? 'Copied' : 'This could not be copied.', { trouble: !copied });
}

/** Opens the share sheet on a phone; a browser copies the text. */
export async function shareText(message: string): Promise<void> {
  await (Platform.OS === 'web' ? copyText(message) : Share.share({ message }));
}
