import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * All that the app keeps on the device, besides the token and the queue's own store, and whether it
 * outlives sign-out. Any other read stays in memory, since it may name a patient.
 */
const OUTLIVES_SIGN_OUT = {
  serverAddress: true,
  profile: false,
  bookingDraft: false,
};

type KeptName = keyof typeof OUTLIVES_SIGN_OUT;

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

export async function eraseAtSignOut(): Promise<void> {
  const names = Object.entries(OUTLIVES_SIGN_OUT).flatMap(([name, outlives]) => (outlives ? [] : [name]));
  await AsyncStorage.multiRemove(names);
}
