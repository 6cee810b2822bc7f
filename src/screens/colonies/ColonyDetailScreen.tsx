import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { ColonyHeader } from '~/components/colonies/ColonyHeader';
import { DeleteColonyButton } from '~/components/colonies/DeleteColonyButton';
import { LoadFailureNotice } from '~/components/colonies/LoadFailureNotice';
import { StageSelector } from '~/components/colonies/StageSelector';
import { EntryRow } from '~/components/journal/EntryRow';
import { EntryTypeFilter } from '~/components/journal/EntryTypeFilter';
import { GrowthCard } from '~/components/journal/GrowthCard';
import { BottomBar } from '~/components/ui/BottomBar';
import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { RoundButton } from '~/components/ui/RoundButton';
import { StackScreen } from '~/components/ui/Screen';
import { useToday } from '~/hooks/useClock';
import { useIsJournalUnreadable } from '~/hooks/useColonyStatus';
import { useScrollTitle } from '~/hooks/useScrollTitle';
import { useColonyStore, useJournalStore, useRepository } from '~/hooks/useStores';
import { t } from '~/i18n';
import { needsNoFood } from '~/lib/journal/colonyStatus';
import { listEntries } from '~/lib/journal/entries';
import { listWorkerCounts } from '~/lib/journal/workerCounts';
import type { StackScreenProps } from '~/navigation/routes';
import { playLightHaptic, reportSaveError } from '~/services/feedback';
import { selectColony } from '~/stores/colonyStore';
import { selectJournal } from '~/stores/journalStore';
import type { EntryType, Stage } from '~/types/records';

const NAME_OFFSET = 40;

export function ColonyDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ColonyDetail'>): ReactNode {
  const { colonyId } = route.params;
  const { updateColony } = useRepository();
  const colony = useColonyStore((state) => selectColony(state, colonyId));
  const journal = useJournalStore((state) => selectJournal(state, colonyId));
  const workerCounts = useMemo(() => listWorkerCounts(journal), [journal]);
  const [typeFilter, setTypeFilter] = useState<EntryType | null>(null);
  const isJournalUnreadable = useIsJournalUnreadable(colonyId);
  const { title, onScroll } = useScrollTitle(colony?.name, NAME_OFFSET);
  const today = useToday();
  const isFocused = useIsFocused();

  // The screen closes once its colony is deleted, here or on another device.
  useEffect(() => {
    if (!colony && isFocused) navigation.goBack();
  }, [colony, isFocused, navigation]);

  if (!colony) return null;

  function changeStage(stage: Stage): void {
    updateColony(colonyId, { stage }).then(playLightHaptic, reportSaveError);
  }

  function addEntry(type: EntryType): void {
    // The user can change the type in the form, and the filter would then hide the new entry.
    setTypeFilter(null);
    navigation.navigate('EntryForm', { colonyId, type });
  }

  return (
    <StackScreen
      title={title}
      accessory={
        <>
          <RoundButton
            icon="create-outline"
            label={t('colonies.edit')}
            onPress={() => navigation.navigate('ColonyForm', { colonyId })}
          />
          <DeleteColonyButton colony={colony} />
        </>
      }
    >
      <FlatList
        data={listEntries(journal, typeFilter)}
        renderItem={({ item }) => <EntryRow entry={item} />}
        contentContainerClassName="gap-2 px-4 pb-4"
        windowSize={7}
        onScroll={onScroll}
        ListHeaderComponent={
          <View className="gap-3.5">
            <ColonyHeader colony={colony} />
            <StageSelector value={colony.stage} onChange={changeStage} />
            {isJournalUnreadable ? (
              <LoadFailureNotice />
            ) : (
              <>
                <GrowthCard counts={workerCounts} onAddCount={() => addEntry('count')} />
                <EntryTypeFilter value={typeFilter} onChange={setTypeFilter} />
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          isJournalUnreadable ? null : (
            <EmptyState
              illustration="empty-journal"
              title={t(`journal.empty.${typeFilter ?? 'all'}`)}
              actionLabel={t(`journal.addFirst.${typeFilter ?? 'note'}`)}
              actionTone="accent"
              onAction={() => addEntry(typeFilter ?? 'note')}
            />
          )
        }
      />
      {!isJournalUnreadable && (
        <BottomBar>
          <Button
            label={t('journal.add')}
            icon="add"
            className="flex-1"
            onPress={() =>
              addEntry(typeFilter ?? (needsNoFood(colony, journal, today) ? 'note' : 'feeding'))
            }
          />
        </BottomBar>
      )}
    </StackScreen>
  );
}
