import { useLayoutEffect, useRef } from 'react';

/** A ref to the newest `value`, for callbacks that must not change with it. */
export function useLatest(value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
