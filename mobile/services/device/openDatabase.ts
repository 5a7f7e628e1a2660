import { openDatabaseAsync } from 'expo-sqlite';
import type { AppServices } from '../appServices';
import { DATABASE_NAME } from '../database/migrations';

export const openDatabase: AppServices['openDatabase'] = () => openDatabaseAsync(DATABASE_NAME);
