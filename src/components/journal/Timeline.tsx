import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { SectionList, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { Caption } from '~/components/ui/Caption';
import { EmptyState } from '~/components/ui/EmptyState';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useJournal } from '~/hooks/useStores';
import { t } from '~/i18n';
import { listEntries } from '~/lib/journal/entries';
import { buildTimeline, type TimelineRow } from '~/lib/journal/timeline';
import { formatMonth } from '~/lib/time/dates';
import type { Colony, EntryType } from '~/types/records';

import { EntryTypeFilter } from './EntryTypeFilter';
import { EventRow } from './EventRow';
import { PhotoGridRow } from './PhotoGridRow';

interface TimelineProps {
  colony: Colony;
  /** The list header, above the sticky filter chips. */
  header: ReactNode;
  typeFilter: EntryType | null;
  onChangeFilter(type: EntryType | null): void;
  onAddEntry(type: EntryType): void;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

function renderRow(row: TimelineRow, colonyId: string): ReactElement {
  switch (row.kind) {
    case 'month':
      return <Caption className="px-4 pb-2 pt-2.5">{formatMonth(new Date(row.at))}</Caption>;
    case 'photos':
      return <PhotoGridRow entries={row.entries} />;
    case 'event':
      return (
        <EventRow
          colonyId={colonyId}
          event={row.event}
          isFirstOfDay={row.isFirstOfDay}
          isLastOfDay={row.isLastOfDay}
        />
      );
  }
}

export function Timeline({
  colony,
  header,
  typeFilter,
  onChangeFilter,
  onAddEntry,
  onScroll,
}: TimelineProps): ReactNode {
  const journal = useJournal(colony.id);
  const rows = buildTimeline(journal, { typeFilter, foundedOn: colony.foundedOn });
  const isEmpty = listEntries(journal, typeFilter).length === 0;
  const listRef = useRef<SectionList<TimelineRow>>(null);
  const scrollOffsetRef = useRef(0);
  const listSize = useLayoutSize();
  const headerSize = useLayoutSize();
  const [minContentHeight, setMinContentHeight] = useState(0);

  /** The chips keep their position on screen, and the new rows start directly below them. */
  function changeFilter(type: EntryType | null): void {
    const scrollOffset = Math.min(scrollOffsetRef.current, headerSize.height);
    listRef.current?.getScrollResponder()?.scrollTo({ y: scrollOffset, animated: false });
    setMinContentHeight(scrollOffset + listSize.height);
    onChangeFilter(type);
  }

  function trackScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    onScroll(event);
  }

  return (
    <SectionList
      ref={listRef}
      testID="timeline"
      sections={[{ data: rows }]}
      renderItem={({ item }) => renderRow(item, colony.id)}
      renderSectionHeader={() => <EntryTypeFilter value={typeFilter} onChange={changeFilter} />}
      stickySectionHeadersEnabled
      windowSize={7}
      contentContainerStyle={{ minHeight: minContentHeight, paddingBottom: 8 }}
      onLayout={listSize.onLayout}
      onScroll={trackScroll}
      ListHeaderComponent={<View onLayout={headerSize.onLayout}>{header}</View>}
      ListFooterComponent={
        isEmpty ? (
          <EmptyState
            illustration="empty-journal"
            title={t(`journal.empty.${typeFilter ?? 'all'}`)}
            actionLabel={t(`journal.addFirst.${typeFilter ?? 'note'}`)}
            actionTone="accent"
            onAction={() => onAddEntry(typeFilter ?? 'note')}
          />
        ) : null
      }
    />
  );
}
