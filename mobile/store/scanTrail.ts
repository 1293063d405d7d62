import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A chosen file that is not yet wholly in its batch. */
export interface OwedFile {
  key: string;
  batchId: string;
  name: string;
}

/** Outlasts a reload, as the files themselves do not, so that she can be told which to choose again. */
export const useScanTrail = create<{ owed: OwedFile[] }>()(
  persist(() => ({ owed: [] as OwedFile[] }), {
    name: 'scan-trail',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function noteOwed(files: OwedFile[]): void {
  useScanTrail.setState(({ owed }) => ({ owed: [...owed, ...files] }));
}

export function forgetOwed(files: { key: string }[]): void {
  const keys = new Set(files.map(({ key }) => key));
  useScanTrail.setState(({ owed }) => ({ owed: owed.filter(({ key }) => !keys.has(key)) }));
}
