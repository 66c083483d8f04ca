import { hashKey } from '@tanstack/react-query';
import { companyKey } from './queries';
import { keptOffline, queryClient } from './query-client';

/**
 * A store for a little JSON that survives a restart. It lies in the query cache, so that it ends with the session
 * or the company as the server's data does.
 */
export function keptStore<Value>(name: string, initial: Value) {
  const key = () => companyKey('kept', name);
  const get = () => queryClient.getQueryData<Value>(key()) ?? initial;
  return {
    get,
    set(value: Value) {
      queryClient.setQueryDefaults(key(), keptOffline);
      queryClient.setQueryData(key(), value);
    },
    subscribe(listener: () => void) {
      const stop = queryClient.getQueryCache().subscribe(({ type, query }) => {
        if (type === 'updated' && query.queryHash === hashKey(key())) listener();
      });
      return () => void stop();
    }
  };
}
