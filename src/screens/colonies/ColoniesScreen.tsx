import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, View, useWindowDimensions } from 'react-native';

import { ColonyCard } from '~/components/colonies/ColonyCard';
import { LoadFailureNotice } from '~/components/colonies/LoadFailureNotice';
import { NestPanel } from '~/components/colonies/NestPanel';
import { RestoreCard } from '~/components/colonies/RestoreCard';
import { StageFilterBar } from '~/components/colonies/StageFilterBar';
import { LogRoundButton } from '~/components/round/LogRoundButton';
import { EmptyState } from '~/components/ui/EmptyState';
import { RoundButton } from '~/components/ui/RoundButton';
import { TabScreen } from '~/components/ui/Screen';
import { isKeyUnreadable } from '~/db/storage';
import { useColonyStore, useIsRestoring, useStorageStatus } from '~/hooks/useStores';
import { t } from '~/i18n';
import { countColoniesByStage, listColonies } from '~/lib/journal/colonies';
import { isActiveColony, MIN_ROUND_COLONY_COUNT } from '~/lib/journal/round';
import { useStackNavigation } from '~/navigation/routes';
import type { Colony, Stage } from '~/types/records';

/** The selected stage. It resets when a colony is added, which it could hide, or none is left. */
function useStageFilter(colonyCount: number): [Stage | null, (stage: Stage | null) => void] {
  const [stage, setStage] = useState<Stage | null>(null);
  const [previousCount, setPreviousCount] = useState(colonyCount);
  if (colonyCount !== previousCount) {
    setPreviousCount(colonyCount);
    if (colonyCount > previousCount || colonyCount === 0) setStage(null);
  }
  return [stage, setStage];
}

/** In a shorter window, the nest panel moves a full-size empty state's button outside the viewport. */
const MIN_REGULAR_WINDOW_HEIGHT = 740;

export function ColoniesScreen(): ReactNode {
  const navigation = useStackNavigation();
  const records = useColonyStore((state) => state.records);
  const isListUnreadable = useStorageStatus((state) => isKeyUnreadable(state, 'colonies'));
  const isRestoring = useIsRestoring();
  const listRef = useRef<FlatList<Colony>>(null);
  useScrollToTop(listRef);

  const colonies = listColonies(records);
  const [stage, setStage] = useStageFilter(colonies.length);
  const shownColonies = colonies.filter((colony) => stage === null || colony.stage === stage);
  const clearFilter = (): void => setStage(null);
  const canLogRound = colonies.filter(isActiveColony).length >= MIN_ROUND_COLONY_COUNT;
  const addColony = (): void => navigation.navigate('ColonyForm', {});

  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const emptyState =
    stage === null ? (
      <EmptyState
        illustration="no-colonies"
        isCompact={isCompact}
        title={t('colonies.empty')}
        actionLabel={t('colonies.addFirst')}
        onAction={addColony}
      />
    ) : (
      <EmptyState
        illustration="empty-chamber"
        isCompact={isCompact}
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
        <View className="flex-row items-center gap-1">
          {canLogRound && <LogRoundButton />}
          <RoundButton
            icon="add"
            tone="primary"
            label={t('colonies.add')}
            isDisabled={isListUnreadable}
            onPress={addColony}
          />
        </View>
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
            <RestoreCard />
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
        ListEmptyComponent={isListUnreadable || isRestoring ? null : emptyState}
      />
    </TabScreen>
  );
}
