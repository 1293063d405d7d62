import { useEffect, useState } from 'react';
import { searchPhrase } from '@/utils/receipts/search';

const PAUSE_MS = 250;

/** What is typed, once she pauses: on its way to a word, Hangul passes through syllables that find nothing. */
export function useSearchPhrase(typed: string): string | undefined {
  const phrase = searchPhrase(typed);
  const [settled, setSettled] = useState(phrase);
  if (!phrase && settled) setSettled('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(phrase), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [phrase]);
  return settled || undefined;
}
