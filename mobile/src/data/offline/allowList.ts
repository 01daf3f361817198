import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * All that screens may keep on the device, besides the session and the queue's own store. Any other read
 * stays in memory, since it may name a patient.
 */
const KEPT_NAMES = ['bookingDraft'] as const;

type KeptName = (typeof KEPT_NAMES)[number];

export interface Kept<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  erase(): Promise<void>;
}

export function keptOnDevice<Value>(name: KeptName): Kept<Value> {
  return {
    read: async () => JSON.parse((await AsyncStorage.getItem(name)) ?? 'null') as Value | null,
    write: (value) => AsyncStorage.setItem(name, JSON.stringify(value)),
    erase: () => AsyncStorage.removeItem(name),
  };
}

export function eraseAtSignOut(): Promise<void> {
  return AsyncStorage.multiRemove(KEPT_NAMES);
}
