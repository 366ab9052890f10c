import { indianDay, MINUTE } from '@haatbaat/domain/time.js';
import { useEffect, useReducer } from 'react';
import { usePhone } from './usePhone.js';

/** The server's time, with a redraw at each `interval`. */
export function useNow(interval = MINUTE) {
  const [, redraw] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, interval);
    return () => clearInterval(timer);
  }, [interval]);
  return usePhone().server.now();
}

export const useToday = () => indianDay(useNow());
