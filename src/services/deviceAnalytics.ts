import pLimit from 'p-limit';

import { TypedStorage } from '~/db/storage';

import type { Analytics, AnalyticsEvent, KeyValueStore, Logger } from './services';

/** Counts events on the device and sends nothing. */
export function createDeviceAnalytics(keyValueStore: KeyValueStore, logger: Logger): Analytics {
  const storage = new TypedStorage(keyValueStore, logger);
  const writeQueue = pLimit(1);

  async function incrementCount(name: AnalyticsEvent): Promise<void> {
    const counts = await storage.readValue('usageCounts');
    await storage.writeValue('usageCounts', { ...counts, [name]: (counts?.[name] ?? 0) + 1 });
  }

  return {
    track: (name) =>
      writeQueue(incrementCount, name).catch((error) => logger.logError('trackEvent', error)),
  };
}
