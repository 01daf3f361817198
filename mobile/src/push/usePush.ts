import { modelName, osName } from 'expo-device';
import { useEffect, useEffectEvent } from 'react';
import { device } from '../offline/device';
import { reportError } from '../platform/crashReports';
import { api } from '../queries/api';
import { FAST_POLL } from '../queries/hooks';
import type { MessageHandler } from './gateway';
import { createLocalGateway } from './localGateway';

const gateway = createLocalGateway({
  api,
  device,
  deviceName: modelName ?? osName ?? 'unknown',
  intervalMs: FAST_POLL,
  onFault: (error) => reportError(error, 'push'),
});

export function usePush(userId: string, handler: MessageHandler): void {
  const handle = useEffectEvent(handler);
  useEffect(() => gateway.onMessage((message) => handle(message)), []);
  useEffect(() => gateway.register(userId), [userId]);
}
