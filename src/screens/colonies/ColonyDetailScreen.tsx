import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ColonyHeader } from '~/components/colonies/ColonyHeader';
import { DeleteColonyButton } from '~/components/colonies/DeleteColonyButton';
import { HintLink } from '~/components/colonies/HintLink';
import { LoadFailureNotice } from '~/components/colonies/LoadFailureNotice';
import { GrowthCard } from '~/components/journal/GrowthCard';
import { Timeline } from '~/components/journal/Timeline';
import { BottomBar } from '~/components/ui/BottomBar';
import { Button } from '~/components/ui/Button';
import { RoundButton } from '~/components/ui/RoundButton';
import { StackScreen } from '~/components/ui/Screen';
import { ScrollBody } from '~/components/ui/ScrollBody';
import { useToday } from '~/hooks/useClock';
import { useCloseWhenDeleted } from '~/hooks/useCloseWhenDeleted';
import { useEntryTypeFilter } from '~/hooks/useEntryTypeFilter';
import { useScrollTitle } from '~/hooks/useScrollTitle';
import { useColonyStore, useIsJournalUnreadable, useJournal } from '~/hooks/useStores';
import { t } from '~/i18n';
import { needsNoFood } from '~/lib/journal/colonyStatus';
import type { StackScreenProps } from '~/navigation/routes';
import { selectColony } from '~/stores/colonyStore';
import type { EntryType } from '~/types/records';

const TITLE_SCROLL_THRESHOLD = 40;

export function ColonyDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ColonyDetail'>): ReactNode {
  const { colonyId } = route.params;
  const colony = useColonyStore((state) => selectColony(state, colonyId));
  const journal = useJournal(colonyId);
  const isJournalUnreadable = useIsJournalUnreadable(colonyId);
  const [typeFilter, setTypeFilter] = useEntryTypeFilter(colonyId);
  const { title, onScroll } = useScrollTitle(colony?.name, TITLE_SCROLL_THRESHOLD);
  const today = useToday();
  useCloseWhenDeleted(!colony);

  if (!colony) return null;

  const defaultEntryType = needsNoFood(colony, journal, today) ? 'note' : 'feeding';
  const addEntry = (type: EntryType): void => navigation.navigate('EntryForm', { colonyId, type });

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
      {isJournalUnreadable ? (
        <ScrollBody>
          <ColonyHeader colony={colony} />
          <LoadFailureNotice />
        </ScrollBody>
      ) : (
        <>
          <Timeline
            colony={colony}
            header={
              <View className="gap-2.5 px-4 pb-2">
                <ColonyHeader colony={colony} />
                <HintLink colony={colony} />
                <GrowthCard journal={journal} onAddCount={() => addEntry('count')} />
              </View>
            }
            typeFilter={typeFilter}
            onChangeFilter={setTypeFilter}
            onAddEntry={addEntry}
            onScroll={onScroll}
          />
          <BottomBar>
            <Button
              label={t('journal.add')}
              icon="add"
              className="flex-1"
              onPress={() => addEntry(typeFilter ?? defaultEntryType)}
            />
          </BottomBar>
        </>
      )}
    </StackScreen>
  );
}
