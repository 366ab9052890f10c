import { isPassing } from '@haatbaat/domain/errors.js';
import { QueryCache, QueryClient } from '@tanstack/react-query';

export const isRefusal = (error) => ['access/denied', 'access/suspended'].includes(error?.code);

export function createQueryClient() {
  // A refusal means that the role was taken away meanwhile. Asking who we are then closes the pages.
  const onError = (error, { queryKey: [route] }) =>
    isRefusal(error) && route !== 'me' && client.invalidateQueries({ queryKey: ['me'] });

  const client = new QueryClient({
    queryCache: new QueryCache({ onError }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) => isPassing(error) && failures < 1,
      },
    },
  });
  return client;
}
