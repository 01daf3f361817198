import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * All that screens may keep on the device, besides the session and the queue's own store. Any other read
 * stays in memory, since it may name a patient.
 */
const KEPT_NAMES = ['bookingDraft', 'unsentFixes', 'sos'] as const;

type KeptName = (typeof KEPT_NAMES)[number];

export interface Kept<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  erase(): Promise<void>;
}

/** With `id`, one of several values under that name. */
export function keptOnDevice<Value>(name: KeptName, id?: string): Kept<Value> {
  const key = id === undefined ? name : `${name}/${id}`;
  return {
    read: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null,
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    erase: () => AsyncStorage.removeItem(key),
  };
}

export async function idsKeptOnDevice(name: KeptName): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.flatMap((key) => (key.startsWith(`${name}/`) ? key.slice(name.length + 1) : []));
}

export async function eraseAtSignOut(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => KEPT_NAMES.some((name) => name === key.split('/')[0])));
}
