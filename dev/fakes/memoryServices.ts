import type { DataServices } from '~/services/services';

import { FakeLogger } from './FakeLogger';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';
import { MemoryPhotoService } from './MemoryPhotoService';
import { createSequentialId } from '../recordFactories';

/** The services of a repository that runs without any native module. */
export function createMemoryServices(storedValues: Iterable<[string, string]> = []): DataServices {
  return {
    keyValueStore: new MemoryKeyValueStore(new Map(storedValues)),
    photoService: new MemoryPhotoService(),
    logger: new FakeLogger(),
    createId: createSequentialId,
    locale: { regionCode: 'DE', temperatureUnit: 'celsius' },
    appVersion: '1.1.0',
  };
}
