import { useMemo } from 'react';
import { useSession } from '@/store/session';
import { API_URL } from '@/utils/api/address';

export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

/** A stable source. A path on the server gets the sign-in; a file on the device is used as it is. */
export function usePhotoSource(url: string): PhotoSource | null {
  const token = useSession((session) => session.token);
  return useMemo(() => {
    if (!url.startsWith('/')) return { uri: url };
    return token ? { uri: API_URL + url, headers: { Authorization: `Bearer ${token}` } } : null;
  }, [url, token]);
}
