import AsyncStorage from '@react-native-async-storage/async-storage';
import { erasePrintedFiles } from '../../platform/print';
import { createSignal } from '../../platform/signal';
import { currentProfile, onSessionEnd } from '../session/session';
import { eraseAtSignOut } from './allowList';
import { createDeviceStore } from './deviceStore';
import { userChanged } from './slices';

export const device = createDeviceStore(AsyncStorage);
export const deviceReady = createSignal(false);

function followUser(): void {
  device.store.dispatch(userChanged(currentProfile.get()?.user.id ?? null));
}

void device.loaded.then(() => {
  followUser();
  currentProfile.subscribe(followUser);
  deviceReady.set(true);
});

onSessionEnd(async () => {
  await eraseAtSignOut();
  erasePrintedFiles();
});
