import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { ColonyCard } from '~/components/colonies/ColonyCard';
import { LoadFailureNotice } from '~/components/colonies/LoadFailureNotice';
import { NestPanel } from '~/components/colonies/NestPanel';
import { StageFilterBar } from '~/components/colonies/StageFilterBar';
import { EmptyState } from '~/components/ui/EmptyState';
import { RoundButton } from '~/components/ui/RoundButton';
import { TabScreen } from '~/components/ui/Screen';
import { isKeyUnreadable } from '~/db/storage';
import { useColonyStore, useStorageStatus } from '~/hooks/useStores';
import { t } from '~/i18n';
import { countColoniesByStage, listColonies } from '~/lib/journal/colonies';
import { useStackNavigation } from '~/navigation/routes';
import type { Colony, Stage } from '~/types/records';

export function ColoniesScreen(): ReactNode {
  const navigation = useStackNavigation();
  const records = useColonyStore((state) => state.records);
  const isListUnreadable = useStorageStatus((state) => isKeyUnreadable(state, 'colonies'));
  const [stage, setStage] = useState<Stage | null>(null);
  const listRef = useRef<FlatList<Colony>>(null);
  useScrollToTop(listRef);

  const colonies = listColonies(records);
  const shownColonies = colonies.filter((colony) => stage === null || colony.stage === stage);
  const clearFilter = (): void => setStage(null);

  function addColony(): void {
    // The filter could hide the new colony.
    clearFilter();
    navigation.navigate('ColonyForm', {});
  }

  const emptyState =
    stage === null ? (
      <EmptyState
        illustration="no-colonies"
        title={t('colonies.empty')}
        actionLabel={t('colonies.addFirst')}
        onAction={addColony}
      />
    ) : (
      <EmptyState
        illustration="empty-chamber"
        title={t('colonies.emptyStage', {
          stage: t(`colonies.stage.${stage}`).toLowerCase(),
        })}
        actionLabel={t('colonies.showAll')}
        onAction={clearFilter}
      />
    );

  return (
    <TabScreen
      title={t('tabs.Colonies')}
      accessory={
        <RoundButton
          icon="add"
          tone="primary"
          label={t('colonies.add')}
          isDisabled={isListUnreadable}
          onPress={addColony}
        />
      }
    >
      <FlatList
        ref={listRef}
        data={shownColonies}
        renderItem={({ item }) => <ColonyCard colony={item} />}
        contentContainerClassName="gap-2.5 px-4 pb-4"
        ListHeaderComponent={
          <>
            <LoadFailureNotice />
            <NestPanel
              colonyCounts={countColoniesByStage(colonies)}
              selectedStage={stage}
              onSelectStage={setStage}
            />
            <StageFilterBar
              stage={stage}
              shownCount={shownColonies.length}
              totalCount={colonies.length}
              onClear={clearFilter}
            />
          </>
        }
        ListEmptyComponent={isListUnreadable ? null : emptyState}
      />
    </TabScreen>
  );
}
