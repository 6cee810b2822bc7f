import { createDeviceAnalytics } from './deviceAnalytics';
import { FakeLogger } from '../../dev/fakes/FakeLogger';
import { MemoryKeyValueStore } from '../../dev/fakes/MemoryKeyValueStore';

test('stores one count for each event name', async () => {
  const keyValueStore = new MemoryKeyValueStore();
  const analytics = createDeviceAnalytics(keyValueStore, new FakeLogger());

  await Promise.all(['sheet_opened', 'guide_opened', 'sheet_opened'].map(analytics.track));

  const { data } = JSON.parse(keyValueStore.values.get('usageCounts'));
  expect(data).toEqual({ sheet_opened: 2, guide_opened: 1 });
});
