import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { announceMessage } from '~/services/feedback';

// A debounce, so that the announcement does not interrupt the echo of each typed key.
const ANNOUNCEMENT_DELAY_MS = 800;

/**
 * Announces `message` to screen readers after `searchKey` changes. `aria-live` cannot: iOS has no
 * live regions.
 */
export function useResultAnnouncement(searchKey: string, message: string): void {
  const announcedKeyRef = useRef(searchKey);

  useFocusEffect(
    useCallback(() => {
      if (searchKey === announcedKeyRef.current) return undefined;
      const timer = setTimeout(() => {
        announcedKeyRef.current = searchKey;
        announceMessage(message);
      }, ANNOUNCEMENT_DELAY_MS);
      return () => clearTimeout(timer);
    }, [searchKey, message]),
  );
}
