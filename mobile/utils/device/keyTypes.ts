export interface KeyPress {
  /** Such as `Enter`, `Ctrl+Enter` or `Alt+R`, named by the key's place so that the Hangul layout changes nothing. */
  combo: string;
  inSheet: boolean;
  /** A text field has the focus, so a letter is hers to type. */
  inField: boolean;
}

/** Returns whether it used the key. */
export type KeyListener = (press: KeyPress) => boolean;
