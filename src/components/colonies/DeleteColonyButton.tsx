import type { ReactNode } from 'react';

import { RoundButton } from '~/components/ui/RoundButton';
import { useIsJournalUnreadable } from '~/hooks/useColonyStatus';
import { useServices } from '~/hooks/useServices';
import { useRepository } from '~/hooks/useStores';
import { t } from '~/i18n';
import { listEntries, type Journal } from '~/lib/journal/entries';
import { listPhotoPaths } from '~/lib/journal/photoPaths';
import { reportSaveError, showToast } from '~/services/feedback';
import { selectJournal } from '~/stores/journalStore';
import type { Colony } from '~/types/records';

function describeLoss(colony: Colony, journal: Journal): string {
  const entries = listEntries(journal);
  const photoCount = listPhotoPaths([colony, ...entries]).length;
  if (entries.length + photoCount === 0) return t('colonies.deleteEmptyDetail');
  return t('colonies.deleteDetail', {
    entries: t('colonies.entryCount', { count: entries.length }),
    photos: t('colonies.photoCount', { count: photoCount }),
  });
}

export function DeleteColonyButton({ colony }: { colony: Colony }): ReactNode {
  const { dialogService } = useServices();
  const { journalStore, deleteColony } = useRepository();
  const isJournalUnreadable = useIsJournalUnreadable(colony.id);

  async function confirmDeletion(): Promise<void> {
    if (isJournalUnreadable) {
      return showToast('error', t('colonies.deleteUnreadable'));
    }
    const isConfirmed = await dialogService.requestConfirmation({
      title: t('colonies.deleteTitle', { name: colony.name }),
      message: describeLoss(colony, selectJournal(journalStore.getState(), colony.id)),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) await deleteColony(colony.id).catch(reportSaveError);
  }

  return (
    <RoundButton icon="trash-outline" label={t('colonies.delete')} onPress={confirmDeletion} />
  );
}
