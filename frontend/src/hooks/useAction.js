import { useRef, useState } from 'react';

/** Something the member sets off and waits for. A second tap while it runs does nothing. */
export function useAction(work, { onError } = {}) {
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, error: null });

  async function run(...values) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      await work(...values);
      setState({ busy: false, error: null });
    } catch (error) {
      setState({ busy: false, error });
      onError?.(error);
    } finally {
      running.current = false;
    }
  }
  return {
    ...state,
    run,
    clearError: () => setState((current) => (current.error ? { ...current, error: null } : current)),
  };
}
