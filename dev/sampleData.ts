import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '~/services/services';

import { buildSampleValues } from './sampleColonies';

async function writeSampleData(): Promise<void> {
  const isEmpty = (await AsyncStorage.getItem('colonies')) === null;
  if (isEmpty) await AsyncStorage.multiSet(buildSampleValues(new Date()));
}

/** AsyncStorage, seeded with the sample colonies if the `colonies` key is absent. */
export function createSampleStore(): KeyValueStore {
  const sampleWrite = writeSampleData();
  return {
    ...AsyncStorage,
    getAllKeys: () => sampleWrite.then(() => AsyncStorage.getAllKeys()),
    getItem: (key) => sampleWrite.then(() => AsyncStorage.getItem(key)),
  };
}
