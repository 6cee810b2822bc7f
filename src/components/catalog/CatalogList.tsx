import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Divider } from '~/components/ui/Divider';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { useKeyboardHeight } from '~/hooks/useKeyboardHeight';
import { useResultAnnouncement } from '~/hooks/useResultAnnouncement';
import { t } from '~/i18n';
import type { CatalogMatch, CatalogResult } from '~/lib/catalog/searchCatalog';
import { formatSpeciesCount } from '~/lib/catalog/summaries';
import type { Region } from '~/types/species';

import { CatalogRow } from './CatalogRow';

interface CatalogListProps extends CatalogResult {
  /** When this value changes, the list scrolls to its top and announces its result count. */
  scrollResetKey: string;
  selectedRegions?: readonly Region[];
  header?: ReactNode;
  emptyState: ReactElement;
  onSelect(speciesId: string): void;
}

export function CatalogList({
  matches,
  isApproximate,
  scrollResetKey,
  selectedRegions,
  header,
  emptyState,
  onSelect,
}: CatalogListProps): ReactNode {
  const listRef = useRef<FlatList<CatalogMatch>>(null);
  const keyboardHeight = useKeyboardHeight();
  const hasCloseMatches = isApproximate && matches.length > 0;
  const countText = formatSpeciesCount(matches.length);

  useResultAnnouncement(
    scrollResetKey,
    hasCloseMatches ? `${t('catalog.approximate')} ${countText}` : countText,
  );
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      testID="catalog-list"
      data={matches}
      keyExtractor={({ species }) => species.id}
      renderItem={({ item }) => (
        <CatalogRow
          species={item.species}
          matchedSynonym={item.matchedSynonym}
          selectedRegions={selectedRegions}
          onSelect={onSelect}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          {header}
          {hasCloseMatches && (
            <SecondaryText className="px-4 py-2">{t('catalog.approximate')}</SecondaryText>
          )}
        </>
      }
      ListFooterComponent={matches.length > 0 ? Divider : null}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingBottom: keyboardHeight }}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
