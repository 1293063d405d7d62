import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { queryClient } from '@/store/live/queryClient';
import { answer, openApp, OPERATOR, SHOP } from './support/app';

beforeEach(() => jest.useFakeTimers());

const tap = (event?) => fireEvent.press(screen.getByRole('button'), event);

test('a button ignores presses until its action has finished', async () => {
  let finish;
  const save = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  render(<Button label="Save" onPress={save} />);
  act(() => void [tap(), tap()]);
  expect(save).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button')).toBeBusy();
  await act(async () => finish());
  tap();
  expect(save).toHaveBeenCalledTimes(2);
});

test('a tap counts unless it is both soon after the last and on the same spot', () => {
  const press = jest.fn();
  const tapAt = (pageX) => tap({ nativeEvent: { pageX, pageY: 20 } });
  render(<Button label="Skip" onPress={press} />);
  [100, 108].forEach(tapAt);
  expect(press).toHaveBeenCalledTimes(1);
  tapAt(200);
  act(() => jest.advanceTimersByTime(500));
  tapAt(200);
  expect(press).toHaveBeenCalledTimes(3);
});

test('a write that is asked for twice while it runs is sent once', async () => {
  const write = jest.fn(() => new Promise(() => {}));
  const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  const { result } = renderHook(() => useApiMutation(write), { wrapper });
  await act(async () => ['rose', 'rose', 'lily'].forEach((id) => result.current.mutate({ id })));
  await waitFor(() => expect(write.mock.calls).toEqual([[{ id: 'rose' }], [{ id: 'lily' }]]));
});

test('a list ignores the late measurement of a row that has gone', async () => {
  const list = (data) => (
    <RecyclingList rows={data} keyExtractor={(name) => name} renderRow={(name) => <Text>{name}</Text>} />
  );
  render(list(['rose']));
  let cell = await screen.findByText('rose');
  while (cell.type !== View || !cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  screen.rerender(list([]));
  expect(() => onLayout({ nativeEvent: { layout: { width: 360, height: 80 } } })).not.toThrow();
});

test("Android's Back closes the step inside a screen before it leaves the screen", async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  answer({ 'GET /me': OPERATOR, 'GET /shops': { items: [SHOP], nextCursor: null } });
  await openApp('/find', OPERATOR);
  const shop = await screen.findByText(SHOP.name);
  const before = listeners.size;
  fireEvent.press(shop);
  expect(screen.queryByDisplayValue('')).toBeNull();
  await act(async () => expect([...listeners].at(-1)()).toBe(true));
  expect(screen.getByDisplayValue('')).toBeOnTheScreen();
  expect(listeners.size).toBe(before);
});
