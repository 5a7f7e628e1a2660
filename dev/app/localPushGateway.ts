import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { io, type Socket } from 'socket.io-client';
import type { Device } from '@midmak/domain/contract/notifications';
import type { PushGateway } from '@midmak/mobile/services/pushGateway';
import { LOCAL_PUSH_PATH, type LocalPushEvents } from './localPushProtocol';

/** Emits the test notifications that the marketplace page sends to this device's token. */
export function createLocalPushGateway(apiOrigin: string): PushGateway {
  const device: Device = {
    token: `local-${randomUUID()}`,
    platform: Platform.select({ ios: 'ios', android: 'android', default: 'web' }),
  };

  return {
    register: async () => device,
    onMessage(handler) {
      const socket: Socket<LocalPushEvents> = io(apiOrigin, {
        path: LOCAL_PUSH_PATH,
        transports: ['websocket'],
        auth: { token: device.token },
      });
      socket.on('notification', handler);
      return () => {
        socket.disconnect();
      };
    },
  };
}
