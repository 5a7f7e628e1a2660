import { randomUUID } from 'expo-crypto';
import type { AppServices } from '../appServices';
import { fileStore } from './fileStore';
import { openDatabase } from './openDatabase';
import { tokenStore } from './tokenStore';

export function createDeviceServices(apiUrl: string): AppServices {
  return { apiUrl: apiUrl.replace(/\/+$/, ''), createId: randomUUID, openDatabase, tokenStore, fileStore };
}
