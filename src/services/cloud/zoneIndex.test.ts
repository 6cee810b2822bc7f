import { File, Paths } from 'expo-file-system';

import type { ChangePage, NativeCloudStore } from './nativeCloudStore';
import { createNativeError, createNativeStoreMock } from './nativeCloudStore.mock';
import { createZoneIndex, type ZoneIndex } from './zoneIndex';

const cacheFile = new File(Paths.cache, 'cloud-index.json');
let nativeStore: jest.Mocked<NativeCloudStore>;
let zoneIndex: ZoneIndex;

function createPage(
  changeToken: string,
  versions: Record<string, string>,
  overrides: Partial<ChangePage> = {},
): ChangePage {
  const changedRecords = Object.entries(versions).map(([id, version]) => ({ id, version }));
  return { changedRecords, deletedIds: [], changeToken, moreComing: false, ...overrides };
}

async function fetchVersions(page?: ChangePage): Promise<Record<string, string>> {
  if (page) nativeStore.fetchChanges.mockResolvedValueOnce(page);
  return Object.fromEntries((await zoneIndex.fetchNextPage()).versions);
}

/** Starts a fetch, and returns the function that delivers its page. */
async function startPendingFetch(): Promise<(page: ChangePage) => Promise<unknown>> {
  let resolvePage: (page: ChangePage) => void;
  nativeStore.fetchChanges.mockReturnValueOnce(new Promise((resolve) => (resolvePage = resolve)));
  const listing = zoneIndex.fetchNextPage();
  await new Promise((resolve) => setTimeout(resolve, 0));
  return (page) => {
    resolvePage(page);
    return listing;
  };
}

function restartApp(): void {
  zoneIndex = createZoneIndex(nativeStore);
}

// Each test starts with record "a" indexed and cached at token-1.
beforeEach(async () => {
  jest.restoreAllMocks();
  if (cacheFile.exists) cacheFile.delete();
  nativeStore = createNativeStoreMock();
  restartApp();
  await fetchVersions(createPage('token-1', { a: 'v1' }));
});

describe('fetchNextPage', () => {
  it('passes the token of the previous page', async () => {
    await fetchVersions();
    expect(nativeStore.fetchChanges.mock.calls).toEqual([[null], ['token-1']]);
  });

  it('fetches one page and reports that more follow', async () => {
    nativeStore.fetchChanges.mockResolvedValueOnce(createPage('token-2', {}, { moreComing: true }));
    expect((await zoneIndex.fetchNextPage()).hasMore).toBe(true);
  });

  it('applies added, changed and deleted records', async () => {
    await fetchVersions(createPage('token-2', { b: 'v1', c: 'v1' }));
    const page = createPage('token-3', { b: 'v2' }, { deletedIds: ['a'] });
    expect(await fetchVersions(page)).toEqual({ b: 'v2', c: 'v1' });
  });

  it('does not mutate a returned map', async () => {
    const { versions } = await zoneIndex.fetchNextPage();
    await fetchVersions(createPage('token-2', { b: 'v1' }, { deletedIds: ['a'] }));
    expect(versions).toEqual(new Map([['a', 'v1']]));
  });

  it('keeps the index after a failed request', async () => {
    nativeStore.fetchChanges.mockRejectedValueOnce(createNativeError('networkFailure'));
    await expect(fetchVersions()).rejects.toEqual(createNativeError('networkFailure'));
    expect(await fetchVersions()).toEqual({ a: 'v1' });
  });

  it('restarts at the first page when the token has expired', async () => {
    nativeStore.fetchChanges.mockRejectedValueOnce(createNativeError('changeTokenExpired'));
    expect((await zoneIndex.fetchNextPage()).hasMore).toBe(true);
    expect(await fetchVersions(createPage('token-2', { b: 'v1' }))).toEqual({ b: 'v1' });
    expect(nativeStore.fetchChanges).toHaveBeenLastCalledWith(null);
  });

  it('rejects when changeTokenExpired repeats without a token', async () => {
    nativeStore.fetchChanges.mockRejectedValue(createNativeError('changeTokenExpired'));
    await fetchVersions();
    await expect(fetchVersions()).rejects.toEqual(createNativeError('changeTokenExpired'));
  });

  it.each(['zoneNotFound', 'userDeletedZone'] as const)('is empty on %s', async (codeName) => {
    nativeStore.fetchChanges.mockRejectedValueOnce(createNativeError(codeName));
    expect(await zoneIndex.fetchNextPage()).toEqual({ versions: new Map(), hasMore: false });
  });

  it('restarts at the first page for another account', async () => {
    nativeStore.getAccountId.mockResolvedValue('account-2');
    expect(await fetchVersions()).toEqual({});
    expect(nativeStore.fetchChanges).toHaveBeenLastCalledWith(null);
  });

  it('discards a page when the account changes during its request', async () => {
    const deliverPage = await startPendingFetch();
    nativeStore.getAccountId.mockResolvedValueOnce('account-2');
    await expect(deliverPage(createPage('token-2', { b: 'v1' }))).rejects.toThrow('accountId');
    expect(await fetchVersions()).toEqual({ a: 'v1' });
  });

  it('does not store a late page over a newer one', async () => {
    const deliverPage = await startPendingFetch();
    await fetchVersions(createPage('token-3', { a: 'v3' }));
    await deliverPage(createPage('token-2', { a: 'v2' }));
    expect(await fetchVersions()).toEqual({ a: 'v3' });
    expect(nativeStore.fetchChanges).toHaveBeenLastCalledWith('token-3');
  });
});

describe('the cache file', () => {
  it('restores the index with one request after a restart', async () => {
    restartApp();
    nativeStore.fetchChanges.mockClear();
    expect(await fetchVersions()).toEqual({ a: 'v1' });
    expect(nativeStore.fetchChanges.mock.calls).toEqual([['token-1']]);
  });

  it('is not rewritten when no record changed', async () => {
    const writeFile = jest.spyOn(File.prototype, 'write');
    await fetchVersions();
    expect(writeFile).not.toHaveBeenCalled();
  });

  it('is written once for a listing of several pages', async () => {
    const writeFile = jest.spyOn(File.prototype, 'write');
    await fetchVersions(createPage('token-2', { b: 'v1' }, { moreComing: true }));
    await fetchVersions(createPage('token-3', { c: 'v1' }, { moreComing: true }));
    await fetchVersions(createPage('token-4', {}));
    expect(writeFile).toHaveBeenCalledTimes(1);
  });

  it('is deleted when the zone is missing', async () => {
    nativeStore.fetchChanges.mockRejectedValueOnce(createNativeError('userDeletedZone'));
    await fetchVersions();
    expect(cacheFile.exists).toBe(false);
  });

  it.each<[string, () => unknown]>([
    ['is missing', () => cacheFile.delete()],
    ['is truncated', () => cacheFile.write(cacheFile.textSync().slice(0, -5))],
    ['fails validation', () => cacheFile.write(cacheFile.textSync().replace('"v1"', '1'))],
    ['belongs to another account', () => nativeStore.getAccountId.mockResolvedValue('account-2')],
  ])('is ignored when it %s', async (_condition, invalidateCache) => {
    invalidateCache();
    restartApp();
    expect(await fetchVersions()).toEqual({});
    expect(nativeStore.fetchChanges).toHaveBeenLastCalledWith(null);
  });

  it('does not fail the listing when it cannot be written', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('no space left on device');
    });
    expect(await fetchVersions(createPage('token-2', { a: 'v2' }))).toEqual({ a: 'v2' });
  });
});
