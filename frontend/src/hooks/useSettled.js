import { useEffect, useState } from 'react';

const PAUSE_MS = 600;

/** `text` once the typing has paused, so that a look-up does not go out for each letter. */
export function useSettled(text) {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
