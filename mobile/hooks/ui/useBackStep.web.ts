/** A browser's Back belongs to its history. */
export function useBackStep(_closeStep: (() => void) | null | undefined): void {}
