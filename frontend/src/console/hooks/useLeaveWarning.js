import { useEffect } from 'react';

/** While `active`, the browser asks before it closes or reloads the tab. */
export function useLeaveWarning(active) {
  useEffect(() => {
    if (!active) return;
    const warn = (event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [active]);
}
