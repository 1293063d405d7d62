import { useNavigation } from 'expo-router';
import { useLayoutEffect, useRef } from 'react';
import { listenForKeys } from '@/utils/device/keys';
import type { KeyPress } from '@/utils/device/keyTypes';

export type KeyBindings = Record<string, (() => unknown) | undefined>;

/** The `when` of bare letters and arrows, which a text field keeps for itself. */
export const notTyping = ({ inSheet, inField }: KeyPress): boolean => !inSheet && !inField;

/** Binds key combinations while this screen is in front and, unless `when` says otherwise, no sheet covers it. */
export function useKeys(bindings: KeyBindings, when = (press: KeyPress): boolean => !press.inSheet): void {
  const navigation = useNavigation();
  const latest = useRef({ bindings, when });
  useLayoutEffect(() => {
    latest.current = { bindings, when };
  });
  useLayoutEffect(
    () =>
      listenForKeys((press) => {
        const act = latest.current.bindings[press.combo];
        if (!act || !navigation.isFocused() || !latest.current.when(press)) return false;
        act();
        return true;
      }),
    [navigation],
  );
}
