import AsyncStorage from '@react-native-async-storage/async-storage';
import { erasePrintedFiles } from '../../platform/print';
import { store, storeValue } from '../../platform/store';
import { currentProfile, onSessionEnd } from '../session/session';
import { eraseAtSignOut } from './allowList';
import { createDeviceStore } from './deviceStore';
import { userChanged } from './slices';

export const device = createDeviceStore(AsyncStorage, store);
export const deviceReady = storeValue('deviceReady', false);

function followUser(): void {
  const userId = currentProfile.get()?.user.id ?? null;
  if (userId !== device.store.getState().snapshot.userId) store.dispatch(userChanged(userId));
}

void device.loaded.then(() => {
  followUser();
  store.subscribe(followUser);
  deviceReady.set(true);
});

onSessionEnd(async () => {
  await eraseAtSignOut();
  erasePrintedFiles();
});
