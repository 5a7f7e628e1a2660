import type { Notification } from './notifications';

/** The socket.io path, relative to `/api`. */
export const LIVE_PATH = '/live';

export type Topic =
  'account' | 'catalogue' | 'orders' | 'home' | 'finance' | 'reviews' | 'tickets' | 'notifications';

/** Sent after a commit. It names what to refetch, and carries the newest notification for a banner. */
export interface ChangeHint {
  topics: Topic[];
  notification?: Notification;
}

export interface LiveEvents {
  changed: (hint: ChangeHint) => void;
}
