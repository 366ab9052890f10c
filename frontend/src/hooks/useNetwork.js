import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../stores/device.js';
import { usePhone } from './usePhone.js';

export const useOnline = () => useStore(usePhone().server.connection.store, ({ online }) => online);

export const useInForeground = () =>
  useStore(usePhone().server.connection.store, ({ inForeground }) => inForeground);

/** True with data saver on or on a link known to be slow: nothing large loads or plays until it is tapped. */
export function useKnownLightMode() {
  const dataSaver = useDevice((device) => device.dataSaver);
  return useStore(usePhone().server.speed.store, ({ slow }) => slow) || dataSaver;
}

/** The same, but it may set off the 3 KB speed test. Use it only where something large is about to load. */
export function useLightMode() {
  const { speed } = usePhone().server;
  const dataSaver = useDevice((device) => device.dataSaver);
  useEffect(() => {
    if (!dataSaver) speed.check();
  }, [speed, dataSaver]);
  return useKnownLightMode();
}
