import { useEffect } from 'react';

import type { AnalyticsEvent } from '~/services/services';

import { useServices } from './useServices';

/** Tracks `event` once, when the screen opens. */
export function useTrackedVisit(event: AnalyticsEvent): void {
  const { analytics } = useServices();
  useEffect(() => {
    analytics.track(event);
  }, [analytics, event]);
}
