import { useCallback, useLayoutEffect, useRef } from 'react';

/** A ref to the newest `value`, for callbacks that must not change with it. */
export function useLatest(value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}

/** One unchanging function that calls the newest `callback`. */
export function useSteady(callback) {
  const latest = useLatest(callback);
  return useCallback((...values) => latest.current(...values), [latest]);
}
