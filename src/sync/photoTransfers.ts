import pLimit from 'p-limit';

import { applyTimeout, TimeoutError } from '~/lib/async/applyTimeout';
import { CloudError } from '~/types/cloud';

import type { ReferencedPhoto } from './syncPlan';
import type { SyncRun } from './syncRun';
import { verifyAccount } from './verifyAccount';

const PHOTO_CONCURRENCY = 3;
/** Three photos of 2 MB take 160 s at 0.3 Mbit/s. */
export const PHOTO_TIMEOUT_MS = 180_000;

/** The unfinished transfers, by cloud id. A transfer outlives a run that ends or times out. */
export type ActiveTransfers = Map<string, Promise<void>>;

function affectsEveryPhoto(error: unknown): boolean {
  return (
    error instanceof TimeoutError || (error instanceof CloudError && error.reason !== 'unknown')
  );
}

/** The photo transfers of one run. */
export class PhotoTransfers {
  /** True when an error or another run's request left a photo untransferred. */
  isIncomplete = false;
  /** Copied before the listing, which may lack a photo whose upload ends during the run. */
  private readonly earlierTransfers: ActiveTransfers;
  private readonly interruption: Promise<unknown>;

  /** `nextRunSignal` aborts when another run is requested, whose records then go first. */
  constructor(
    private readonly run: SyncRun,
    private readonly activeTransfers: ActiveTransfers,
    private readonly nextRunSignal: AbortSignal,
  ) {
    this.earlierTransfers = new Map(activeTransfers);
    this.interruption = new Promise((resolve) => nextRunSignal.addEventListener('abort', resolve));
  }

  downloadPhotos(photos: ReferencedPhoto[]): Promise<void> {
    const { repository, cloudStore, photoService } = this.run;
    const cloudPhotos = photos.filter((photo) => photo.isInCloud);
    const missingPhotos = cloudPhotos.filter(({ path }) => !photoService.hasPhoto(path));
    const totalCount = cloudPhotos.length;
    return this.transferPhotos(
      missingPhotos,
      async ({ cloudId, path }) => {
        const bytes = await cloudStore.readPhoto(cloudId);
        if (bytes) await repository.storePhoto(path, bytes);
      },
      (remainingCount) =>
        this.run.reportProgress({
          phase: 'photos',
          doneCount: totalCount - remainingCount,
          totalCount,
        }),
    );
  }

  uploadPhotos(photos: ReferencedPhoto[]): Promise<void> {
    const { repository, cloudStore, photoService } = this.run;
    const missingPhotos = photos.filter((photo) => !photo.isInCloud);
    return this.transferPhotos(missingPhotos, async ({ cloudId, path, version }) => {
      // The photo may be on another device, or deleted since the plan.
      if (!photoService.hasPhoto(path)) return;
      const bytes = await photoService.readPhoto(path);
      await verifyAccount(repository, cloudStore);
      await cloudStore.writePhoto(cloudId, bytes, version);
    });
  }

  private async transferPhotos(
    photos: ReferencedPhoto[],
    transferPhoto: (photo: ReferencedPhoto) => Promise<void>,
    onTransferStart?: (remainingCount: number) => void,
  ): Promise<void> {
    let remainingCount = photos.length;
    let isBlocked = false;

    const transfers = pLimit(PHOTO_CONCURRENCY).map(photos, async (photo) => {
      if (isBlocked || this.nextRunSignal.aborted) return;
      onTransferStart?.(remainingCount);
      try {
        await applyTimeout(this.joinOrStartTransfer(photo, transferPhoto), PHOTO_TIMEOUT_MS);
        remainingCount -= 1;
      } catch (error) {
        this.run.deferredErrors.push(error);
        isBlocked ||= affectsEveryPhoto(error);
      }
    });
    await Promise.race([transfers, this.interruption]);
    this.isIncomplete ||= remainingCount > 0;
  }

  private joinOrStartTransfer(
    photo: ReferencedPhoto,
    transferPhoto: (photo: ReferencedPhoto) => Promise<void>,
  ): Promise<void> {
    const earlierTransfer = this.earlierTransfers.get(photo.cloudId);
    if (earlierTransfer) return earlierTransfer;
    const transfer = transferPhoto(photo).finally(() => this.activeTransfers.delete(photo.cloudId));
    this.activeTransfers.set(photo.cloudId, transfer);
    return transfer;
  }
}
