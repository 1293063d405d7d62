import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { usePagedList } from '@/hooks/api/usePagedList';
import { beginSession } from '@/store/session';
import { queryClient, refreshTopics } from '@/store/live/queryClient';
import { answer, OPERATOR } from './support/app';

const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

/** A list of `count` receipts, paged by id as the server pages by sort key, and loaded to its end. */
async function loadedList(count) {
  const server = { receipts: Array.from({ length: count }, (_, n) => ({ id: 10 * (n + 1), amount: 0 })) };
  const requests = answer({
    'GET /receipts': ({ params: { cursor = -Infinity, limit = 50 } }) => {
      const rest = server.receipts.filter(({ id }) => id > Number(cursor)).sort((a, b) => a.id - b.id);
      return { items: rest.slice(0, limit), nextCursor: rest.length > limit ? String(rest[limit - 1].id) : null };
    },
  });
  await beginSession('token-1', OPERATOR);
  const { result } = renderHook(() => usePagedList('receipts', '/receipts'), { wrapper });
  const settle = async () => {
    do await act(() => new Promise((resolve) => setTimeout(resolve, 5)));
    while (queryClient.isFetching() || result.current.isFetching);
  };
  await waitFor(() => expect(result.current.items).toHaveLength(50));
  while (result.current.hasNextPage) {
    result.current.loadMore();
    await settle();
  }
  return {
    items: () => result.current.items,
    stored: () => [...server.receipts].sort((a, b) => a.id - b.id),
    async scrollTo(row) {
      result.current.noteVisible({ viewableItems: result.current.items.slice(row, row + 8).map((item) => ({ item })) });
      await settle();
    },
    /** Changes the receipts on the server, announces it, and gives the number of requests that followed. */
    async change(edit) {
      server.receipts = edit(server.receipts);
      requests.length = 0;
      await act(() => refreshTopics(['receipts']));
      await settle();
      return requests.length;
    },
  };
}

const priced = (id) => (receipts) => receipts.map((each) => (each.id === id ? { id, amount: 500 } : each));
const without = (id) => (receipts) => receipts.filter((each) => each.id !== id);
const adding = (id) => (receipts) => [...receipts, { id, amount: 0 }];

test('a change costs as few requests 5,000 rows down as 500, and shows in place', async () => {
  const list = await loadedList(5100);
  await list.scrollTo(550);
  expect(await list.change(priced(5510))).toBe(3);
  await list.scrollTo(4950);
  expect(await list.change(priced(49_510))).toBe(3);
  expect(list.items()[4950]).toEqual({ id: 49_510, amount: 500 });
  expect(list.items()).toEqual(list.stored());
});

test('a new receipt shows at the top, and a deleted one goes, without moving her', async () => {
  const list = await loadedList(2000);
  await list.scrollTo(1100);
  await list.change(adding(1));
  await list.change(without(11_030));
  const ids = list.items().map(({ id }) => id);
  expect(ids[0]).toBe(1);
  expect(ids.slice(1100, 1104)).toEqual([11_010, 11_020, 11_040, 11_050]);
  expect(new Set(ids).size).toBe(ids.length);
});

test.each([
  ['up', (step) => 1950 - step],
  ['down', (step) => step],
])('scrolling %s meets every change made elsewhere, with no row lost or doubled', async (_way, rowAt) => {
  const list = await loadedList(2000);
  await list.scrollTo(rowAt(0));
  for (const edit of [adding(1), adding(2), adding(7005), without(4000), priced(9000), without(15_000), adding(17_005)])
    await list.change(edit);
  for (let step = 0; step <= 1950; step += 25) {
    await list.scrollTo(rowAt(step));
    const shown = list.items().slice(rowAt(step), rowAt(step) + 40);
    const from = list.stored().findIndex(({ id }) => id === shown[0].id);
    expect(shown).toEqual(list.stored().slice(from, from + 40));
  }
});

test('a list that does not say what is on screen is read again whole', async () => {
  const list = await loadedList(600);
  await list.change(without(3000));
  expect(list.items()).toEqual(list.stored());
});
