import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { API_URL } from '@/utils/api/address';
import { refreshTopics } from './queryClient';

// Left alone, netinfo asks Google whether the internet is there.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.status === 200,
});

/** Listen through this, so that netinfo is configured first: configuring it drops the listeners that it has. */
export const onNetworkChange: typeof NetInfo.addEventListener = (listener) => NetInfo.addEventListener(listener);

/** Tries the open queries again when the network flag flips or the app comes forward. Returns what stops it. */
export function watchNetwork(): () => void {
  let connected: boolean | null | undefined;
  const stopFlag = onNetworkChange(({ isConnected }) => {
    if (connected !== undefined && connected !== isConnected) void refreshTopics();
    connected = isConnected;
  });
  const foreground = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  return () => {
    stopFlag();
    foreground.remove();
  };
}
