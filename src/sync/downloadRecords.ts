import type { ColonyRecord } from '~/types/records';

import { getCloudId, getGroupId } from './cloudIds';
import { parseCloudRecord, type CloudRecord } from './cloudRecords';
import { findDifferingRecords, type ListedRecord } from './differingRecords';
import { takeSnapshot } from './localSnapshot';
import { splitIntoBatches, type SyncRun } from './syncRun';
import { verifyAccount } from './verifyAccount';

/** A skipped record is read again once its cloud version or the app's version changes. */
function getSkippedVersions({ repository, cloudIndex, appVersion }: SyncRun): Map<string, string> {
  const state = repository.syncStateStore.getState();
  const records = state.appVersion === appVersion ? Object.entries(state.skippedVersions) : [];
  return new Map(
    records.filter(([id, version]) => cloudIndex.getVersions(getGroupId(id)).get(id) === version),
  );
}

/** Adds each invalid or newer-format record of `batch` to `skippedVersions`. */
async function readBatch(
  run: SyncRun,
  batch: ListedRecord[],
  skippedVersions: Map<string, string>,
): Promise<CloudRecord[]> {
  const texts = await Promise.all(batch.map(([cloudId]) => run.cloudStore.read(cloudId)));
  await verifyAccount(run.repository, run.cloudStore);
  return texts.flatMap((json, index) => {
    if (json === null) return [];
    const [cloudId, version] = batch[index];
    try {
      const record = parseCloudRecord(json);
      if (getCloudId(record) !== cloudId)
        throw new Error(`record has cloud id "${getCloudId(record)}"; expected "${cloudId}"`);
      return record;
    } catch (cause) {
      run.logger.logError('readRecord', new Error(`cannot read cloud id "${cloudId}"`, { cause }));
      skippedVersions.set(cloudId, version);
      return [];
    }
  });
}

/** A failed `merge` blocks no other group. */
async function awaitMerge(run: SyncRun, groupIds: string[], merge: Promise<void>): Promise<void> {
  try {
    await merge;
  } catch (error) {
    run.deferredErrors.push(error);
    for (const groupId of groupIds) run.failedGroupIds.add(groupId);
  }
}

async function mergeColonies(run: SyncRun, colonies: ColonyRecord[]): Promise<void> {
  const colonyIds = colonies.map(({ id }) => id);
  if (colonies.length > 0) await awaitMerge(run, colonyIds, run.repository.mergeColonies(colonies));
}

async function mergeEntriesAndFavorites(run: SyncRun, records: CloudRecord[]): Promise<void> {
  const entries = records.filter((item) => item.kind === 'entry').map((item) => item.record);
  for (const colonyId of new Set(entries.map((entry) => entry.colonyId))) {
    const colonyEntries = entries.filter((entry) => entry.colonyId === colonyId);
    await awaitMerge(run, [colonyId], run.repository.mergeEntries(colonyId, colonyEntries));
  }
  const favorites = records.filter((item) => item.kind === 'favorite').map((item) => item.record);
  if (favorites.length > 0) await awaitMerge(run, [], run.repository.mergeFavorites(favorites));
}

/** Stores each batch as it arrives, so an interrupted restore resumes at that batch. */
export async function downloadRecords(run: SyncRun): Promise<void> {
  const { repository, cloudIndex, statusStore, failedGroupIds, appVersion } = run;
  const skippedVersions = getSkippedVersions(run);
  const { differingRecords, comparedCount: totalCount } = findDifferingRecords(
    cloudIndex,
    takeSnapshot(repository),
  );
  const recordsToRead = differingRecords.filter(([cloudId]) => !skippedVersions.has(cloudId));
  const cloudColonies: ColonyRecord[] = [];
  let doneCount = totalCount - recordsToRead.length;

  for (const batch of splitIntoBatches(recordsToRead)) {
    statusStore.setState({ progress: { phase: 'records', doneCount, totalCount } });
    const records = await readBatch(run, batch, skippedVersions);
    const colonies = records.filter((item) => item.kind === 'colony').map((item) => item.record);
    await mergeColonies(
      run,
      colonies.filter((colony) => !colony.deleted),
    );
    await mergeEntriesAndFavorites(run, records);
    cloudColonies.push(...colonies);
    doneCount += batch.length;
  }

  // Whether a tombstone wins depends on the whole journal, so it is decided after the last batch.
  // The live colonies are merged again, since one may now win against a local tombstone.
  await mergeColonies(
    run,
    cloudColonies.filter(({ id }) => !failedGroupIds.has(id)),
  );
  await repository.resolveOrphanedJournals();

  await repository.updateSyncState({
    appVersion,
    skippedVersions: Object.fromEntries(skippedVersions),
  });
}
