import { USAGE_COUNTS_KEY } from '~/db/keys';
import { enqueueWrite, readValue } from '~/db/storage';

import { deviceAnalytics } from './deviceAnalytics';

test('stores one count for each event name', async () => {
  deviceAnalytics.track('sheet_opened');
  deviceAnalytics.track('guide_opened');
  deviceAnalytics.track('sheet_opened');

  const counts = await enqueueWrite(() => readValue(USAGE_COUNTS_KEY, {}));

  expect(counts).toEqual({ sheet_opened: 2, guide_opened: 1 });
});
