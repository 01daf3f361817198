import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet on a phone; a browser downloads the file. */
export async function saveFile(
  name: string,
  content: string | Uint8Array<ArrayBuffer>,
  mimeType = 'text/csv',
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
