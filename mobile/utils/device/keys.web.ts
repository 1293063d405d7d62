import type { KeyListener } from './keyTypes';

export const HAS_SHORTCUTS: boolean = true;

const IME_KEY_CODE = 229;
const ENDS_A_SYLLABLE = /(^|\+)(Enter|Escape|ArrowUp|ArrowDown)$/;
/** An echo bears the time of the press that caused it, and no finger repeats a key this fast. */
const ECHO_MS = 30;

const listeners = new Set<KeyListener>();

/**
 * A key pressed inside a Hangul syllable must wait for the syllable to be committed, or the syllable lands in the
 * next field too. Some browsers then send the key a second time and some do not; either way it acts once.
 */
let held: { event: KeyboardEvent; acted: boolean; released: boolean } | undefined;

function comboOf(event: KeyboardEvent): string {
  const key = (event.code || event.key || '').replace(/^(Key|Digit|Numpad)/, '');
  const modifiers = [(event.ctrlKey || event.metaKey) && 'Ctrl', event.altKey && 'Alt', event.shiftKey && 'Shift'];
  return [...modifiers, key].filter(Boolean).join('+');
}

function dispatch(event: KeyboardEvent): boolean {
  const press = {
    combo: comboOf(event),
    inSheet: document.querySelector('[aria-modal="true"]') !== null,
    inField: event.target instanceof Element && event.target.matches('input, textarea'),
  };
  return [...listeners].some((listener) => listener(press));
}

/** Returns whether the held key was used. */
function actOnHeld(): boolean {
  if (held && !held.acted) {
    held.acted = true;
    if (!dispatch(held.event)) held = undefined;
  }
  return held !== undefined;
}

function onKeyDown(event: KeyboardEvent): void {
  const combo = comboOf(event);
  const echo =
    held && comboOf(held.event) === combo && (!held.released || event.timeStamp - held.event.timeStamp < ECHO_MS);
  const used = actOnHeld() && echo;
  held = undefined;
  if (!used && (event.isComposing || event.keyCode === IME_KEY_CODE) && ENDS_A_SYLLABLE.test(combo)) {
    held = { event, acted: false, released: false };
    return;
  }
  // An Enter that is kept down would run on through the form and save it.
  if (
    used ||
    (event.repeat && combo.endsWith('Enter') && event.target instanceof HTMLInputElement) ||
    dispatch(event)
  ) {
    event.preventDefault();
    event.stopPropagation();
  }
}

function onKeyUp(event: KeyboardEvent): void {
  if (held?.event.code !== event.code) return;
  held.released = true;
  actOnHeld();
}

function onCompositionEnd(): void {
  if (held) setTimeout(actOnHeld);
}

export function listenForKeys(listener: KeyListener): () => void {
  // Captured at the window, because react-native-web keeps an input's keys from bubbling.
  window.addEventListener('keydown', onKeyDown, true);
  window.addEventListener('keyup', onKeyUp, true);
  window.addEventListener('compositionend', onCompositionEnd, true);
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
