import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { apiQuery } from '@/hooks/api/useApiQuery';
import { beginSession, endSession } from '@/store/session';
import { queryClient, refreshTopics } from '@/store/live/queryClient';
import { answer, OWNER } from './support/app';

const report = (params?) => apiQuery('reports', '/report', params);
const storedKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache:'));
const settle = () => new Promise((resolve) => setTimeout(resolve, 5));

test('after a restart with no signal, an owner gets her last reply; the next account does not', async () => {
  await beginSession('token-1', OWNER);
  answer({ 'GET /report': { total: 50_000 } });
  await queryClient.fetchQuery(report());
  await waitFor(async () => expect(await storedKeys()).toHaveLength(1));

  queryClient.clear();
  answer({});
  expect(await queryClient.fetchQuery(report())).toEqual({ total: 50_000 });

  await endSession();
  await beginSession('token-2', { ...OWNER, user: { ...OWNER.user, id: 'user-2' } });
  await expect(queryClient.fetchQuery(report())).rejects.toMatchObject({ code: 'unreachable' });
  expect(await storedKeys()).toEqual([]);
});

test('the stored replies stay within their share of the device, the newest and the price book kept', async () => {
  await beginSession('token-1', OWNER);
  answer({ 'GET /report': { filler: 'x'.repeat(190_000) } });
  await queryClient.fetchQuery(apiQuery('prices', '/report')).then(settle);
  for (let page = 0; page < 12; page++) await queryClient.fetchQuery(report({ page })).then(settle);
  await waitFor(async () => expect((await storedKeys()).join()).toContain('"page":11'));
  expect((await storedKeys()).length).toBeLessThanOrEqual(6);
  expect((await storedKeys()).join()).toContain('"prices"');
});

test('a change announced while the first reply is on its way is not missed', async () => {
  let release;
  const replies = { 'GET /report': () => new Promise((resolve) => (release = resolve)) };
  answer(replies);
  const observer = new QueryObserver(queryClient, report());
  const stop = observer.subscribe(() => {});
  await waitFor(() => expect(release).toBeDefined());

  replies['GET /report'] = { total: 2 };
  const refreshed = refreshTopics(['reports']);
  release({ total: 1 });
  await refreshed;
  expect(observer.getCurrentResult().data).toEqual({ total: 2 });
  stop();
});
