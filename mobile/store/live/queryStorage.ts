import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import type { InfiniteData, QueryPersister } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useSession } from '@/store/session';

const PREFIX = 'cache:';
/** Android gives AsyncStorage 6 MB and browsers 5, and the capture queue must always find room. */
const BUDGET_CHARACTERS = 1_000_000;
const CHARACTERS_BETWEEN_TRIMS = 200_000;

const userPrefix = (): string => `${PREFIX}${useSession.getState().me?.user.id}`;
const cacheKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

export async function clearStoredQueries(): Promise<void> {
  await AsyncStorage.multiRemove(await cacheKeys());
}

/** Drops the replies that were fetched longest ago until the rest fit the budget. The price book always stays. */
async function trim(): Promise<void> {
  const entries = (await AsyncStorage.multiGet(await cacheKeys())).flatMap(([key, text]) => {
    if (!text) return [];
    const { queryKey, state } = JSON.parse(text) as PersistedQuery;
    return { key, size: text.length, fetchedAt: queryKey[0] === 'prices' ? Date.now() : state.dataUpdatedAt };
  });
  let used = 0;
  const excess = entries
    .sort((a, b) => b.fetchedAt - a.fetchedAt)
    .filter(({ size }) => (used += size) > BUDGET_CHARACTERS);
  await AsyncStorage.multiRemove(excess.map(({ key }) => key));
}

let sinceTrim = Infinity;
const storage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  async setItem(key: string, value: string) {
    // A reply can arrive after its account has signed out.
    if (!key.startsWith(userPrefix())) return;
    await AsyncStorage.setItem(key, value);
    sinceTrim += value.length;
    if (sinceTrim < CHARACTERS_BETWEEN_TRIMS) return;
    sinceTrim = 0;
    await trim();
  },
};

const STORED_PAGES = 2;

function serialize(query: PersistedQuery): string {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  const data =
    pages && pageParams
      ? { pages: pages.slice(0, STORED_PAGES), pageParams: pageParams.slice(0, STORED_PAGES) }
      : query.state.data;
  return JSON.stringify({ ...query, state: { ...query.state, data } });
}

/** Paints a query from the device's copy, then refreshes it. Operators see many shops' records, so they keep no copy. */
export const persistForOwner: QueryPersister = (fetchQuery, context, query) => {
  const keeps = useSession.getState().me?.user.role === 'owner' && query.meta?.persist !== false;
  if (!keeps) return fetchQuery(context);
  // Another version of the app may expect replies of another shape.
  const buster = Constants.expoConfig?.version;
  const options = {
    storage,
    buster,
    serialize,
    prefix: userPrefix(),
    maxAge: Infinity,
    refetchOnRestore: 'always',
  } as const;
  return experimental_createQueryPersister(options).persisterFn(fetchQuery, context, query);
};
