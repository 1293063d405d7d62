import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { noteScreen } from '@/store/crashes';

/** Remembers the route file on show, which holds no record's id, for a crash report. */
export function ScreenTrail(): null {
  const route = useSegments().join('/');
  useEffect(() => noteScreen(route), [route]);
  return null;
}
