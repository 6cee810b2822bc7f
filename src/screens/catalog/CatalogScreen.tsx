import { useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { CatalogList } from '~/components/catalog/CatalogList';
import { CatalogSearchInput } from '~/components/catalog/CatalogSearchInput';
import { FilterChips } from '~/components/catalog/FilterChips';
import { EmptyState } from '~/components/ui/EmptyState';
import { TabScreen } from '~/components/ui/Screen';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { useFavoriteStore } from '~/hooks/useStores';
import { t } from '~/i18n';
import { EMPTY_FILTERS, matchesFilters } from '~/lib/catalog/filters';
import { searchCatalog } from '~/lib/catalog/searchCatalog';
import { formatSpeciesCount } from '~/lib/catalog/summaries';
import { useStackNavigation } from '~/navigation/routes';
import { selectFavoriteIds } from '~/stores/favoriteStore';

export function CatalogScreen(): ReactNode {
  const navigation = useStackNavigation();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  // Without the favorites filter, a new favorite must render only its own row.
  const favoriteIds = useFavoriteStore(
    useShallow((state) => (filters.favoritesOnly ? selectFavoriteIds(state) : [])),
  );

  const result = searchCatalog(query);
  const matches = result.matches.filter(({ species }) =>
    matchesFilters(species, filters, favoriteIds),
  );
  const hasNoFavorites = filters.favoritesOnly && favoriteIds.length === 0;

  function clearFilters(): void {
    setQuery('');
    setFilters(EMPTY_FILTERS);
  }

  return (
    <TabScreen
      title={t('tabs.Catalog')}
      accessory={<SecondaryText>{formatSpeciesCount(matches.length)}</SecondaryText>}
    >
      <CatalogSearchInput value={query} onChange={setQuery} />
      <CatalogList
        matches={matches}
        isApproximate={result.isApproximate}
        scrollResetKey={JSON.stringify([query, filters])}
        selectedRegions={filters.regions}
        header={<FilterChips filters={filters} onChange={setFilters} />}
        onSelect={(speciesId) => navigation.navigate('SpeciesSheet', { speciesId })}
        emptyState={
          <EmptyState
            illustration="no-results"
            title={t('catalog.noMatch')}
            detail={hasNoFavorites ? t('catalog.noFavorites') : undefined}
            actionLabel={t('catalog.clearFilters')}
            onAction={clearFilters}
          />
        }
      />
    </TabScreen>
  );
}
