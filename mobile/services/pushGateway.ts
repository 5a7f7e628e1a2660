import type { Device, Notification } from '@midmak/domain/contract/notifications';

/** A deployment's push service. The app has no implementation of its own. */
export interface PushGateway {
  register(): Promise<Device>;
  /** Returns the function that unsubscribes. */
  onMessage(handler: (notification: Notification) => void): () => void;
}
