/** The orders in which browsers report an Enter that is pressed inside a Hangul syllable. */
export const IME_ENTER_ORDERS = [
  'composing commit plain up',
  'process commit plain up up',
  'commit composing up',
  'composing commit up',
  'plain up',
];

/** Composes one syllable through its `stages`, and presses Enter before it is committed. */
export async function enterWhileComposing(page, stages, order) {
  const cdp = await page.context().newCDPSession(page);
  const enter = (type, windowsVirtualKeyCode, key = 'Enter') =>
    cdp.send('Input.dispatchKeyEvent', { type, key, code: 'Enter', windowsVirtualKeyCode });
  const steps = {
    composing: () => enter('rawKeyDown', 229),
    process: () => enter('rawKeyDown', 229, 'Process'),
    commit: () => cdp.send('Input.insertText', { text: stages.at(-1) }),
    plain: () => enter('rawKeyDown', 13),
    up: () => enter('keyUp', 13),
  };
  for (const text of stages) await cdp.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  for (const step of order.split(' ')) await steps[step]();
}
