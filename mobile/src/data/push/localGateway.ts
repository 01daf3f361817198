import { authApi } from '@ambufleet/core/api/auth';
import { ApiError, type ApiClient } from '@ambufleet/core/api/client';
import { notificationsApi, type Notification } from '@ambufleet/core/api/notifications';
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
  /** While this is false it does not poll, and hears only what `carry` brings. */
  mayPoll?: () => boolean;
}

type Exchange = (since: string | undefined) => Promise<{ items: Notification[]; cursor: string }>;

export interface LocalGateway extends PushGateway {
  /** Delivers the notifications that come with the answer to some other call. */
  carry(exchange: Exchange): Promise<void>;
}

/** Push without a vendor: it polls while the app is open, and behind other apps it rides on the phone's reports. */
export function createLocalGateway({
  api,
  device,
  deviceName,
  intervalMs,
  onFault,
  mayPoll = () => true,
}: GatewayParts): LocalGateway {
  const handlers = new Set<MessageHandler>();

  async function carry(exchange: Exchange, isWanted = () => true): Promise<void> {
    const before = device.store.getState().snapshot;
    const { items, cursor } = await exchange(before.pushCursor ?? undefined);
    const { userId, pushCursor } = device.store.getState().snapshot;
    // If a poll and a report cross, the first to return delivers.
    if (!isWanted() || userId !== before.userId || pushCursor !== before.pushCursor) return;
    // In one tick, so that the cursor and whatever the handlers store reach the disk together.
    device.store.dispatch(cursorMoved(cursor));
    const handling = items.flatMap((message) => [...handlers].map((handler) => handler(message)));
    if (items.length > 0) await Promise.all([device.save(), ...handling]);
  }

  function register(userId: string): () => void {
    let stopped = false;
    let tokenStored = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function collect(): Promise<void> {
      await carry(
        (since) => distrustingPortals(api)(notificationsApi.list, { query: { since } }),
        () => !stopped,
      );
      if (tokenStored || stopped) return;
      await api(authApi.updateProfile, {
        body: { pushToken: `local:${userId}:${deviceName}`.slice(0, 200) },
      });
      tokenStored = true;
    }

    async function poll(): Promise<void> {
      try {
        if (mayPoll()) await collect();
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
    carry,
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
