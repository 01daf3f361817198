import type { Notification } from '@ambufleet/core/api/notifications';

/** A promise that it returns is waited for, since a background task may be frozen once it ends. */
export type MessageHandler = (message: Notification) => unknown;

/** The seam for a push vendor. Each function returns its own undoing. */
export interface PushGateway {
  /** Stores this device's token in the user's `pushToken`, and starts delivery. */
  register(userId: string): () => void;
  onMessage(handler: MessageHandler): () => void;
}
