import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  name: string;
  /** Has `size`, and can be an upload's `data`. */
  blob: Blob;
}

/** Null if the user picks nothing. A file over `maxBytes` is refused, in the words given, before it is read. */
export async function pickFile(maxBytes: number, tooLarge: string): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  if ((asset.size ?? 0) > maxBytes) throw new Error(tooLarge);
  // A browser hands over the file itself, and a phone its address.
  return { name: asset.name, blob: asset.file ?? (await (await fetch(asset.uri)).blob()) };
}
