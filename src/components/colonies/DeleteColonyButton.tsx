import type { ReactNode } from 'react';

import { RoundButton } from '~/components/ui/RoundButton';
import { getJournalKey } from '~/db/keys';
import { useServices } from '~/hooks/useServices';
import { t } from '~/i18n';
import { listEntries } from '~/lib/journal/entries';
import { listPhotoPaths } from '~/lib/journal/photoPaths';
import { reportSaveError, showToast } from '~/services/feedback';
import { deleteColony } from '~/stores/deleteColony';
import { getJournal } from '~/stores/journalStore';
import { isKeyUnreadable, usePersistenceStore } from '~/stores/persistence';
import type { Colony } from '~/types/records';

export function DeleteColonyButton({ colony }: { colony: Colony }): ReactNode {
  const { dialogService, photoService } = useServices();

  async function confirmDeletion(): Promise<void> {
    if (isKeyUnreadable(usePersistenceStore.getState(), getJournalKey(colony.id))) {
      return showToast('error', t('colonies.deleteUnreadable'));
    }
    const entries = listEntries(getJournal(colony.id));
    const isConfirmed = await dialogService.requestConfirmation({
      title: t('colonies.deleteTitle', { name: colony.name }),
      message: t('colonies.deleteDetail', {
        entries: t('colonies.entryCount', { count: entries.length }),
        photos: t('colonies.photoCount', { count: listPhotoPaths([colony, ...entries]).length }),
      }),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) await deleteColony(photoService, colony.id).catch(reportSaveError);
  }

  return (
    <RoundButton icon="trash-outline" label={t('colonies.delete')} onPress={confirmDeletion} />
  );
}
