import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useLatest } from './useLatest.js';

/** For a screen outside every navigator, where Android's Back button would otherwise close the app. */
export function useBackButton(onBack) {
  const latest = useLatest(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      latest.current();
      return true;
    });
    return () => listener.remove();
  }, [latest]);
}
