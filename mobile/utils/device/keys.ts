import type { KeyListener } from './keyTypes';

/** React Native reports no hardware keys. Return reaches a field through `onSubmitEditing`; the rest have buttons. */
export const HAS_SHORTCUTS: boolean = false;

export function listenForKeys(_listener: KeyListener): () => void {
  return () => undefined;
}
