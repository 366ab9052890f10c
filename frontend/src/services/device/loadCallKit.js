import { AppError, rejectAs, UNREACHABLE } from '@haatbaat/domain/errors.js';
import { NativeModules, Platform } from 'react-native';

/** WebRTC loads only for a call. Expo Go lacks it, and there the import itself would crash. */
export async function loadCallKit() {
  const supported = Platform.OS === 'web' ? navigator.mediaDevices : NativeModules.WebRTCModule;
  if (!supported) throw new AppError('call/unsupported');
  return import('./callKit').catch(rejectAs(UNREACHABLE));
}
