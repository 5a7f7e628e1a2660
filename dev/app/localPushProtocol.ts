import type { Notification } from '@midmak/domain/contract/notifications';

/** The socket.io path that only the development server mounts. */
export const LOCAL_PUSH_PATH = '/dev/push';

export interface LocalPushEvents {
  notification: (notification: Notification) => void;
}
