import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useSession } from '../../hooks/useSession.js';
import { toastError } from '../../stores/feedback.js';

/** `ask('orders', input)` gives the result of the route `console.orders`. */
export function useAsk() {
  const session = useSession();
  return (route, input) => session.call(`console.${route}`, input);
}

export function useLookup(route, input, options) {
  const ask = useAsk();
  return useQuery({ queryKey: [route, input], queryFn: () => ask(route, input), ...options });
}

/** Like `ask`, for a route that changes something. What is on screen is loaded again, also after a refusal. */
export function useSend() {
  const ask = useAsk();
  const client = useQueryClient();
  return (route, input) => ask(route, input).finally(() => client.invalidateQueries());
}

/** An action with no form to show its error in. */
export const useButtonAction = (work) => useAction(work, { onError: toastError });

/** One page at a time of a route that gives `{ items, next }`. New filters start again from the first page. */
export function usePages(route, filters = {}) {
  const filterKey = JSON.stringify(filters);
  const [trail, setTrail] = useState({ filterKey, cursors: [] });
  if (trail.filterKey !== filterKey) setTrail({ filterKey, cursors: [] });
  const { cursors } = trail;
  const query = useLookup(route, { ...filters, after: cursors.at(-1) });
  const next = query.data?.next;
  return {
    query,
    rows: query.data?.items ?? [],
    number: cursors.length + 1,
    onNext: next && (() => setTrail({ filterKey, cursors: [...cursors, next] })),
    onPrevious: cursors.length > 0 && (() => setTrail({ filterKey, cursors: cursors.slice(0, -1) })),
  };
}

/** Every row of such a route, for an export. */
export async function askAllPages(ask, route, filters) {
  const rows = [];
  let after;
  do {
    const page = await ask(route, { ...filters, after });
    rows.push(...page.items);
    after = page.next;
  } while (after);
  return rows;
}
