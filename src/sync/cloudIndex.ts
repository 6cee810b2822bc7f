import type { CloudPage } from '~/types/cloud';

import { getGroupId } from './cloudIds';
import { isSameGroup, type LocalSnapshot } from './localSnapshot';

/** The version of each item of one account's cloud, and the groups that a run has to compare. */
export class CloudIndex {
  cursor: string | null = null;
  /** The number of listed changes that the checkpoint lacks. */
  unsavedChangeCount = 0;
  /** The versions of each group, by group id and then by cloud id. */
  readonly groups = new Map<string, Map<string, string>>();
  /** The groups that changed in the cloud since the last complete run. */
  private readonly changedGroupIds = new Set<string>();
  /** The local records that the last complete run left in the cloud. */
  private syncedSnapshot: LocalSnapshot = new Map();

  constructor(readonly accountId: string) {}

  clearItems(): void {
    this.cursor = null;
    this.groups.clear();
    this.syncedSnapshot = new Map();
  }

  applyPage(page: CloudPage): void {
    if (page.isFirstPage) this.clearItems();
    for (const { id, version } of page.changedItems) this.getGroupToChange(id).set(id, version);
    for (const id of page.removedIds) this.getGroupToChange(id).delete(id);
    this.cursor = page.cursor;
    this.unsavedChangeCount += page.changedItems.length + page.removedIds.length;
  }

  setGroup(groupId: string, versions: Map<string, string>): void {
    this.groups.set(groupId, versions);
    this.changedGroupIds.add(groupId);
  }

  getVersions(groupId: string): ReadonlyMap<string, string> {
    return this.groups.get(groupId) ?? new Map();
  }

  /** The groups that changed since the last complete run, in the cloud or in `snapshot`. */
  listChangedGroupIds(snapshot: LocalSnapshot): string[] {
    return [...new Set([...this.changedGroupIds, ...this.listEditedGroupIds(snapshot)])];
  }

  /** Whether the cloud has every record and photo of `snapshot`. */
  isSynced(snapshot: LocalSnapshot): boolean {
    return this.listEditedGroupIds(snapshot).length === 0;
  }

  markSynced(snapshot: LocalSnapshot): void {
    this.changedGroupIds.clear();
    this.syncedSnapshot = snapshot;
  }

  private listEditedGroupIds(snapshot: LocalSnapshot): string[] {
    return [...snapshot.keys()].filter(
      (groupId) => !isSameGroup(snapshot.get(groupId), this.syncedSnapshot.get(groupId)),
    );
  }

  private getGroupToChange(cloudId: string): Map<string, string> {
    const groupId = getGroupId(cloudId);
    const versions = this.groups.get(groupId) ?? new Map();
    this.setGroup(groupId, versions);
    return versions;
  }
}
