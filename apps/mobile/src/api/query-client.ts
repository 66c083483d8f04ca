import { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientOptions
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { sessionCache } from '@/device/session-cache';
import { isOffline } from './failure';

const STORAGE_KEY = 'server-data';
const SAVE_DELAY_MS = 300;
const KEPT_PAGES = 4;
const KEPT_MS = 30 * 24 * 60 * 60 * 1000;

export const COMPANY_DATA = 'company';
export const MEMBERSHIPS_KEY = ['memberships'];

/** Spread into a query's options to keep its data readable offline, after a restart too. */
export const keptOffline = { meta: { keptOffline: true }, gcTime: Infinity };

export const queryClient = new QueryClient({
  defaultOptions: {
    // Going offline pauses a retry until the connection is back. A refusal is final.
    queries: { retry: (failures, error) => isOffline(error) && failures < 3, retryDelay: 0 },
    // Never queue a change: nothing may be sent or signed later, behind the user's back.
    mutations: { networkMode: 'always', gcTime: 0 },
    hydrate: { queries: keptOffline }
  }
});

/** Android's storage cannot read back a value over 2 MB, so only the top of a long list is kept. */
function trimLists(key: string, value: unknown) {
  const isPaged =
    key === 'data' && typeof value === 'object' && value !== null && 'pageParams' in value;
  if (!isPaged) return value;
  const { pages, pageParams } = value as { pages: unknown[]; pageParams: unknown[] };
  return { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) };
}

function serialize(client: PersistedClient) {
  const queries = client.clientState.queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, 60)
    // An error does not survive JSON, and what failed to refresh is still worth reading.
    .map(query => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null }
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } }, trimLists);
}

let unsaved: PersistedClient | undefined;

function save() {
  // On a full disk the lists still work, only not offline.
  if (unsaved) sessionCache.setItem(STORAGE_KEY, serialize(unsaved)).catch(() => undefined);
  unsaved = undefined;
}

// TanStack's own paces itself by the clock, so it stops saving for as long as that is set back.
const persister: Persister = {
  persistClient(client) {
    if (!unsaved) setTimeout(save, SAVE_DELAY_MS);
    unsaved = client;
  },
  async restoreClient() {
    const stored = await sessionCache.getItem(STORAGE_KEY);
    return stored ? (JSON.parse(stored) as PersistedClient) : undefined;
  },
  removeClient() {
    unsaved = undefined;
    return sessionCache.removeItem(STORAGE_KEY);
  }
};

export const persistence: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister,
  maxAge: KEPT_MS,
  // Another version of the app may expect other shapes.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: query =>
      query.meta?.keptOffline === true && query.state.data !== undefined
  }
};

export async function forgetServerData() {
  queryClient.clear();
  await persister.removeClient();
}
