export const PLATFORM = 'web';

export function onUncaught(note: (error: unknown, isFatal: boolean) => Promise<void>): void {
  // An event with no error is the browser's own warning, or comes from an extension's script.
  window.addEventListener('error', ({ error }) => void (error && note(error, false)));
}
