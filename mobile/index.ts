import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { getApiUrl } from '@/config/apiUrl';
import { createDeviceServices } from '@/services/device/deviceServices';

registerRootComponent(createApp(createDeviceServices(getApiUrl())));
