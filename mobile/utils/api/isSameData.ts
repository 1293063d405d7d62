import { replaceEqualDeep } from '@tanstack/react-query';

/** Compares plain objects and arrays by their contents, and anything else by identity. */
export function isSameData(one: unknown, other: unknown): boolean {
  return replaceEqualDeep(one, other) === one;
}
