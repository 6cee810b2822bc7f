import AsyncStorage from '@react-native-async-storage/async-storage';

async function readLiveRecords(key) {
  const storedValue = JSON.parse(await AsyncStorage.getItem(key));
  return storedValue?.data.filter(({ deleted }) => !deleted) ?? [];
}

export function readStoredColonies() {
  return readLiveRecords('colonies');
}

/** Newest first. */
export function readStoredEntries(colony) {
  return readLiveRecords(`journalEntries:${colony.id}`);
}
