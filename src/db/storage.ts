import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import { FORMAT_VERSION } from '~/types/records';

import { StorageError } from './storageError';

/** Android writes a value over about 2 MB, but cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Runs tasks one at a time. A task computes its value from the state that it finds on its turn. */
export const enqueueWrite: <T>(task: () => Promise<T>) => Promise<T> = pLimit(1);

function isSameKind(data: unknown, defaultData: object | null): boolean {
  const isObject = typeof data === 'object' && data !== null;
  return isObject && Array.isArray(data) === Array.isArray(defaultData);
}

/**
 * Resolves to `defaultData` only when `key` is absent. Rejects when the read fails or the envelope
 * is invalid or newer. Records are validated where they enter the app, not here.
 */
export async function readValue<T extends object | null>(key: string, defaultData: T): Promise<T> {
  try {
    const json = await AsyncStorage.getItem(key);
    if (json === null) return defaultData;
    const { formatVersion, data } = JSON.parse(json);
    if (formatVersion !== FORMAT_VERSION) throw new Error(`formatVersion is ${formatVersion}`);
    if (!isSameKind(data, defaultData)) throw new Error('data has the wrong type');
    return data;
  } catch (cause) {
    throw new StorageError('unreadable', `cannot read key "${key}"`, { cause });
  }
}

function exceedsSizeLimit(json: string): boolean {
  if (json.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return false;
  return new TextEncoder().encode(json).length > MAX_VALUE_BYTES;
}

export async function writeValue(key: string, data: object): Promise<void> {
  const json = JSON.stringify({ formatVersion: FORMAT_VERSION, data });
  if (exceedsSizeLimit(json)) {
    throw new StorageError('tooLarge', `value of key "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
  }
  try {
    await AsyncStorage.setItem(key, json);
  } catch (cause) {
    throw new StorageError('writeFailed', `cannot write key "${key}"`, { cause });
  }
}

export function removeValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
