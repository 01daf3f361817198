import type { Notification } from '@ambufleet/core/api/notifications';
import { MINUTE, toMillis } from '@ambufleet/core/time';
import { modelName, osName } from 'expo-device';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { serverNow } from '../../platform/clock';
import { reportError } from '../../platform/crashReports';
import { WORKS_WHEN_LOCKED } from '../../platform/location';
import { api } from '../api';
import { device } from '../offline/device';
import { FAST_POLL } from '../queries/hooks';
import type { MessageHandler } from './gateway';
import { createLocalGateway } from './localGateway';

export const gateway = createLocalGateway({
  api,
  device,
  deviceName: modelName ?? osName ?? 'unknown',
  intervalMs: FAST_POLL,
  // A phone's reports bring the same news for a tenth of the data.
  mayPoll: () => !WORKS_WHEN_LOCKED || AppState.currentState !== 'background',
  onFault: (error) => reportError(error, 'push'),
});

const RECENT_FOR = 15 * MINUTE;

/** A first sign-in is handed the whole of the last day, most of which is not worth an interruption. */
export function isRecent({ at }: Notification): boolean {
  return serverNow() - toMillis(at) < RECENT_FOR;
}

export function usePush(userId: string, handler: MessageHandler): void {
  const handle = useEffectEvent(handler);
  useEffect(() => gateway.onMessage((message) => handle(message)), []);
  useEffect(() => gateway.register(userId), [userId]);
}
