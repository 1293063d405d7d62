import { crashFacts, type CrashReport } from '@flower/domain/crashes';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '@/utils/api/client';
import { isUnreachable } from '@/utils/api/errors';
import { APP_VERSION } from '@/utils/device/appVersion';
import { onUncaught, PLATFORM } from '@/utils/device/uncaught';
import { ANONYMOUS } from './auth';

const UNSENT_KEY = 'crash';
const REPORTS_PER_RUN = 3;

const reported = new Set<string>();
let lastScreen = '';

export function noteScreen(route: string): void {
  lastScreen = route;
}

/** With no signal, the report waits for the next start. */
async function sendUnsent(): Promise<void> {
  const unsent = await AsyncStorage.getItem(UNSENT_KEY);
  if (!unsent) return;
  const mustWait = await api
    .post('/crash-reports', JSON.parse(unsent) as CrashReport, ANONYMOUS)
    .then(() => false, isUnreachable);
  if (!mustWait) await AsyncStorage.removeItem(UNSENT_KEY);
}

/** Resolves once the report is on the device, and never rejects. An app that is closing sends it at its next start. */
export async function reportCrash(kind: CrashReport['kind'], error: unknown): Promise<void> {
  const report: CrashReport = { kind, platform: PLATFORM, appVersion: APP_VERSION, lastScreen, ...crashFacts(error) };
  const json = JSON.stringify(report);
  if (reported.has(json) || (reported.size >= REPORTS_PER_RUN && kind !== 'fatal')) return;
  reported.add(json);
  await Promise.allSettled([AsyncStorage.setItem(UNSENT_KEY, json)]);
  if (kind !== 'fatal') void Promise.allSettled([sendUnsent()]);
}

export function watchForCrashes(): void {
  onUncaught((error, isFatal) => reportCrash(isFatal ? 'fatal' : 'uncaught', error));
  void Promise.allSettled([sendUnsent()]);
}
