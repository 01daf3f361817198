import { authApi } from '@ambufleet/core/api/auth';
import { ApiError, type ApiClient } from '@ambufleet/core/api/client';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { distrustingPortals } from '../offline/actions';
import type { DeviceStore } from '../offline/deviceStore';
import { cursorMoved } from '../offline/slices';
import type { MessageHandler, PushGateway } from './gateway';

interface GatewayParts {
  api: ApiClient;
  device: DeviceStore;
  deviceName: string;
  intervalMs: number;
  onFault: (error: unknown) => void;
}

/** Push without a vendor: it polls the server, so it works only while the app is open. */
export function createLocalGateway({
  api,
  device,
  deviceName,
  intervalMs,
  onFault,
}: GatewayParts): PushGateway {
  const handlers = new Set<MessageHandler>();

  function register(userId: string): () => void {
    let stopped = false;
    let tokenStored = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function collect(): Promise<void> {
      const since = device.store.getState().snapshot.pushCursor ?? undefined;
      const { items, cursor } = await distrustingPortals(api)(notificationsApi.list, { query: { since } });
      if (stopped) return;
      // In one tick, so that the cursor and whatever the handlers store reach the disk together.
      device.store.dispatch(cursorMoved(cursor));
      for (const message of items) for (const handler of handlers) handler(message);
      if (items.length > 0) await device.save();
      if (tokenStored || stopped) return;
      await api(authApi.updateProfile, {
        body: { pushToken: `local:${userId}:${deviceName}`.slice(0, 200) },
      });
      tokenStored = true;
    }

    async function poll(): Promise<void> {
      try {
        await collect();
      } catch (error) {
        if (!(error instanceof ApiError)) onFault(error);
      }
      if (!stopped) timer = setTimeout(() => void poll(), intervalMs);
    }

    void poll();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }

  return {
    register,
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
