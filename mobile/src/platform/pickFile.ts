import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  name: string;
  /** Has `size`, and can be an upload's `data`. */
  blob: Blob;
}

/** Null if the user picks nothing. */
export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  // A browser hands over the file itself, and a phone its address.
  return { name: asset.name, blob: asset.file ?? (await (await fetch(asset.uri)).blob()) };
}
