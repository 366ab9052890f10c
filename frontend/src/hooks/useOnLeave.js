import { NavigationContext } from '@react-navigation/native';
import { useContext, useLayoutEffect } from 'react';
import { useLatest } from './useLatest.js';

/** Calls `onLeave` when the component goes, or its screen is covered, while native objects are still alive. */
export function useOnLeave(onLeave) {
  const navigation = useContext(NavigationContext);
  const latest = useLatest(onLeave);
  useLayoutEffect(() => {
    const leave = () => latest.current();
    const stopListening = navigation?.addListener('blur', leave);
    return () => {
      stopListening?.();
      leave();
    };
  }, [navigation, latest]);
}
