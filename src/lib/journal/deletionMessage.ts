import { t } from '~/i18n';
import type { Colony } from '~/types/records';

import { listEntries, type Journal } from './entries';
import { listPhotoPaths } from './photoPaths';

function describeDeletedContent(colony: Colony, journal: Journal): string {
  const entries = listEntries(journal);
  const photoCount = listPhotoPaths([colony, ...entries]).length;
  if (entries.length === 0) {
    return t(photoCount === 0 ? 'colonies.deletion.empty' : 'colonies.deletion.cover');
  }
  if (photoCount === 0) return t('colonies.deletion.entries', { count: entries.length });
  return t('colonies.deletion.entriesAndPhotos', {
    entries: t('colonies.entryCount', { count: entries.length }),
    photos: t('colonies.photoCount', { count: photoCount }),
  });
}

export function formatDeletionMessage(
  colony: Colony,
  journal: Journal,
  hasCloudBackup: boolean,
): string {
  const sentences = [describeDeletedContent(colony, journal)];
  if (hasCloudBackup) sentences.push(t('colonies.deletion.backup'));
  if (colony.stage !== 'Archived') sentences.push(t('colonies.deletion.archiveInstead'));
  return sentences.join(' ');
}
