import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import { renderRouter } from 'expo-router/testing-library';
import { beginSession, endSession } from '@/store/session';
import { http } from '@/utils/api/client';
import { queryClient } from '@/store/live/queryClient';

export const SHOP = {
  id: 'shop-1',
  ownerId: 'user-1',
  name: '새벽꽃집',
  representative: '홍길동',
  bizRegNo: '1234567891',
  invoiceEmail: 'owner@example.com',
  certPhotoUrl: '/media/00000000-0000-4000-8000-000000000001',
  status: 'verified',
  rejectNote: null,
};
export const OWNER = { user: { id: 'user-1', role: 'owner', email: 'owner@example.com' }, shop: SHOP };
export const OPERATOR = { user: { id: 'user-2', role: 'operator', email: 'operator@example.com' }, shop: null };

/** A reply with an error status, for `answer`. */
export const refusal = (status, code, message = code) => ({ refusedWith: status, code, message });

/**
 * Answers the app's calls from a table such as `{ 'GET /me': OWNER }`. A value may be a function of the request.
 * A call that is not listed finds the server unreachable. Returns the requests as they are made.
 */
export function answer(replies) {
  const requests = [];
  http.defaults.transformRequest = [];
  http.defaults.adapter = async (config) => {
    requests.push(config);
    const reply = replies[`${config.method.toUpperCase()} ${config.url}`];
    if (reply === undefined) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const data = typeof reply === 'function' ? await reply(config) : reply;
    const response = {
      config,
      data,
      status: data?.refusedWith ?? 200,
      headers: { 'content-type': 'application/json' },
    };
    if (response.status >= 400) throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, response);
    return response;
  };
  return requests;
}

/**
 * Starts the whole app at `path`, signed in as `me` if given. It fakes the timers, which `waitFor` advances. Keep them
 * faked: after `jest.useRealTimers()` under a mounted app, Jest never ends.
 */
export async function openApp(path, me?) {
  if (me) await beginSession('token-1', me);
  return renderRouter('./app', { initialUrl: path });
}

afterEach(async () => {
  await endSession();
  queryClient.clear();
  await AsyncStorage.clear();
});
