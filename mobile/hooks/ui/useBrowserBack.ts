/** While `onBack` is given, a browser's Back calls it instead of leaving the page. A phone has no such button. */
export function useBrowserBack(_onBack: (() => void) | undefined): void {}
