import { USAGE_COUNTS_KEY } from '~/db/keys';
import { enqueueWrite, readValue, writeValue } from '~/db/storage';

import type { Analytics, AnalyticsEvent } from './services';

async function incrementCount(name: AnalyticsEvent): Promise<void> {
  const counts = await readValue<Partial<Record<AnalyticsEvent, number>>>(USAGE_COUNTS_KEY, {});
  await writeValue(USAGE_COUNTS_KEY, { ...counts, [name]: (counts[name] ?? 0) + 1 });
}

/** Counts events on the device and sends nothing. */
export const deviceAnalytics: Analytics = {
  track(name) {
    // A lost count is of no concern to the user, so a failure is not reported.
    enqueueWrite(() => incrementCount(name)).catch(() => {});
  },
};
