import AsyncStorage from '@react-native-async-storage/async-storage';
import { COLONIES_KEY } from '~/db/keys';
import { enqueueWrite } from '~/db/storage';

import { buildSampleValues } from './sampleColonies';

/** Writes the sample colonies, unless the storage has ever held a colony. */
export function writeSampleData(): Promise<void> {
  return enqueueWrite(async () => {
    const isEmpty = (await AsyncStorage.getItem(COLONIES_KEY)) === null;
    if (isEmpty) await AsyncStorage.multiSet(buildSampleValues(new Date()));
  });
}
