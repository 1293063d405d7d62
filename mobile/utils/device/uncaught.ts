import type { CrashReport } from '@flower/domain/crashes';
import { Platform } from 'react-native';

export const PLATFORM: CrashReport['platform'] = Platform.OS === 'ios' ? 'ios' : 'android';

/** React Native's own handler closes the app on a fatal error, so it runs once `note` has settled. */
export function onUncaught(note: (error: unknown, isFatal: boolean) => Promise<void>): void {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(
    (error, isFatal = false) => void note(error, isFatal).finally(() => handle(error, isFatal)),
  );
}
