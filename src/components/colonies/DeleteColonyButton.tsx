import type { ReactNode } from 'react';

import { RoundButton } from '~/components/ui/RoundButton';
import { useIsJournalUnreadable } from '~/hooks/useColonyStatus';
import { useServices } from '~/hooks/useServices';
import { t } from '~/i18n';
import { listEntries } from '~/lib/journal/entries';
import { listPhotoPaths } from '~/lib/journal/photoPaths';
import { reportSaveError, showToast } from '~/services/feedback';
import { deleteColony } from '~/stores/deleteColony';
import { getJournal } from '~/stores/journalStore';
import type { Colony } from '~/types/records';

function describeLoss(colony: Colony): string {
  const entries = listEntries(getJournal(colony.id));
  const photoCount = listPhotoPaths([colony, ...entries]).length;
  if (entries.length + photoCount === 0) return t('colonies.deleteEmptyDetail');
  return t('colonies.deleteDetail', {
    entries: t('colonies.entryCount', { count: entries.length }),
    photos: t('colonies.photoCount', { count: photoCount }),
  });
}

export function DeleteColonyButton({ colony }: { colony: Colony }): ReactNode {
  const { dialogService, photoService } = useServices();
  const isJournalUnreadable = useIsJournalUnreadable(colony.id);

  async function confirmDeletion(): Promise<void> {
    if (isJournalUnreadable) {
      return showToast('error', t('colonies.deleteUnreadable'));
    }
    const isConfirmed = await dialogService.requestConfirmation({
      title: t('colonies.deleteTitle', { name: colony.name }),
      message: describeLoss(colony),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) await deleteColony(photoService, colony.id).catch(reportSaveError);
  }

  return (
    <RoundButton icon="trash-outline" label={t('colonies.delete')} onPress={confirmDeletion} />
  );
}
