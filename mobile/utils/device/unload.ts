/** Has a browser ask before the page is closed or reloaded, until the result is called. A phone cannot ask. */
export function askBeforeUnload(): () => void {
  return () => undefined;
}
