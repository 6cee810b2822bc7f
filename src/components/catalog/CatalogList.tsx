import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Divider } from '~/components/ui/Divider';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { useKeyboardHeight } from '~/hooks/useKeyboardHeight';
import { t } from '~/i18n';
import type { CatalogResult } from '~/lib/catalog/queryCatalog';
import type { CatalogMatch } from '~/lib/catalog/ranking';

import { CatalogRow } from './CatalogRow';

interface CatalogListProps extends CatalogResult {
  /** The list returns to its top whenever this value changes. */
  scrollResetKey: string;
  header?: ReactNode;
  emptyState: ReactElement;
  onSelect(speciesId: string): void;
}

export function CatalogList({
  matches,
  isApproximate,
  scrollResetKey,
  header,
  emptyState,
  onSelect,
}: CatalogListProps): ReactNode {
  const listRef = useRef<FlatList<CatalogMatch>>(null);
  const keyboardHeight = useKeyboardHeight();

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
          onSelect={onSelect}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          {header}
          {isApproximate && matches.length > 0 && (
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
