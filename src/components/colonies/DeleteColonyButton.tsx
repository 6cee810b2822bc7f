import type { ReactNode } from 'react';

import { RoundButton } from '~/components/ui/RoundButton';
import { useServices } from '~/hooks/useServices';
import {
  useIsJournalUnreadable,
  useIsRestoring,
  useJournal,
  useRepository,
} from '~/hooks/useStores';
import { t } from '~/i18n';
import { formatDeletionMessage } from '~/lib/journal/deletionMessage';
import { reportDeleteError, showToast } from '~/services/feedback';
import type { Colony } from '~/types/records';

export function DeleteColonyButton({ colony }: { colony: Colony }): ReactNode {
  const { dialogService, cloudStore } = useServices();
  const { deleteColony } = useRepository();
  const journal = useJournal(colony.id);
  const isJournalUnreadable = useIsJournalUnreadable(colony.id);
  const isRestoring = useIsRestoring();

  async function confirmDeletion(): Promise<void> {
    // In both cases the confirmation could not count the entries that would be deleted.
    if (isRestoring) return showToast('error', t('colonies.deletion.restoring'));
    if (isJournalUnreadable) return showToast('error', t('colonies.deletion.unreadable'));
    const isConfirmed = await dialogService.requestConfirmation({
      title: t('colonies.deletion.title', { name: colony.name }),
      message: formatDeletionMessage(colony, journal, cloudStore !== null),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) await deleteColony(colony.id).catch(reportDeleteError);
  }

  return (
    <RoundButton icon="trash-outline" label={t('colonies.delete')} onPress={confirmDeletion} />
  );
}
