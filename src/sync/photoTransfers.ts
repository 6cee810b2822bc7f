import pLimit from 'p-limit';

import { applyTimeout, TimeoutError } from '~/lib/async/applyTimeout';
import { CloudError } from '~/types/cloud';

import type { ReferencedPhoto } from './syncPlan';
import type { SyncRun } from './syncRun';
import { verifyAccount } from './verifyAccount';

const PHOTO_CONCURRENCY = 3;
/** Three photos of 2 MB take 160 s at 0.3 Mbit/s. */
export const PHOTO_TIMEOUT_MS = 180_000;

type TransferPhoto = (photo: ReferencedPhoto) => Promise<void>;
type TransferResult = 'finished' | 'interrupted';

function affectsEveryPhoto(error: unknown): boolean {
  return (
    error instanceof TimeoutError || (error instanceof CloudError && error.reason !== 'unknown')
  );
}

/** The photo transfers of one run. The error of a single photo is deferred, and any other rejects. */
export class PhotoTransfers {
  /** Copied before the listing, which may lack a photo whose upload ends during the run. */
  private readonly earlierTransfers: SyncRun['activeTransfers'];

  constructor(
    private readonly run: SyncRun,
    private readonly interruptSignal: AbortSignal,
  ) {
    this.earlierTransfers = new Map(run.activeTransfers);
  }

  downloadPhotos(photos: ReferencedPhoto[]): Promise<TransferResult> {
    const { repository, cloudStore, photoService, statusStore } = this.run;
    const cloudPhotos = photos.filter((photo) => photo.isInCloud);
    const missingPhotos = cloudPhotos.filter(({ path }) => !photoService.hasPhoto(path));
    const totalCount = cloudPhotos.length;

    async function downloadPhoto({ cloudId, path }: ReferencedPhoto): Promise<void> {
      const bytes = await cloudStore.readPhoto(cloudId);
      if (bytes) await repository.storePhoto(path, bytes);
    }

    return this.transferPhotos(missingPhotos, downloadPhoto, (remainingCount) => {
      const doneCount = totalCount - remainingCount;
      statusStore.setState({ progress: { phase: 'photos', doneCount, totalCount } });
    });
  }

  uploadPhotos(photos: ReferencedPhoto[]): Promise<TransferResult> {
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
    transferPhoto: TransferPhoto,
    onProgress?: (remainingCount: number) => void,
  ): Promise<TransferResult> {
    const { earlierTransfers, interruptSignal } = this;
    if (photos.length === 0) return 'finished';
    if (interruptSignal.aborted) return 'interrupted';

    // The transfers in flight are queued first, so that they count against the concurrency limit.
    const orderedPhotos = [
      ...photos.filter(({ cloudId }) => earlierTransfers.has(cloudId)),
      ...photos.filter(({ cloudId }) => !earlierTransfers.has(cloudId)),
    ];
    let remainingCount = photos.length;
    onProgress?.(remainingCount);
    const queue = pLimit(PHOTO_CONCURRENCY);
    const transfers = orderedPhotos.map((photo) =>
      queue(async () => {
        const transfer =
          earlierTransfers.get(photo.cloudId) ?? this.startTransfer(photo, transferPhoto);
        try {
          await applyTimeout(transfer, PHOTO_TIMEOUT_MS);
          remainingCount -= 1;
          onProgress?.(remainingCount);
        } catch (error) {
          this.run.logger.logError('transferPhoto', error);
          this.run.deferredErrors.push(error);
          if (!affectsEveryPhoto(error)) return;
          queue.clearQueue();
          throw error;
        }
      }),
    );

    const interruption = new Promise((resolve) =>
      interruptSignal.addEventListener('abort', resolve),
    );
    await Promise.race([Promise.all(transfers), interruption]);
    queue.clearQueue();
    return interruptSignal.aborted ? 'interrupted' : 'finished';
  }

  private startTransfer(photo: ReferencedPhoto, transferPhoto: TransferPhoto): Promise<void> {
    const { activeTransfers } = this.run;
    const transfer = transferPhoto(photo).finally(() => activeTransfers.delete(photo.cloudId));
    activeTransfers.set(photo.cloudId, transfer);
    return transfer;
  }
}
