import { openDatabaseAsync } from 'expo-sqlite';
import { migrate } from '../storage/schema.js';

export const openDatabase = () => openDatabaseAsync('haatbaat.db').then(migrate);
