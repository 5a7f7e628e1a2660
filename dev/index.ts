import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from '@/app/createApp';
import { createDeviceServices } from '@/services/device/deviceServices';
import { createLocalPushGateway } from './app/localPushGateway';

/** The API runs on the host that served the bundle. */
const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? window.location.hostname;
const apiOrigin = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

registerRootComponent(
  createApp({ ...createDeviceServices(`${apiOrigin}/api`), pushGateway: createLocalPushGateway(apiOrigin) }),
);
