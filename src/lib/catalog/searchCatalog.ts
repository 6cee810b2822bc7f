import { SPECIES_LIST } from '~/generated/speciesList';

import { queryCatalog, type CatalogResult } from './queryCatalog';
import { buildSearchIndex, type SearchIndex } from './searchIndex';

// Built on first use, which keeps it out of the launch.
let catalogIndex: SearchIndex | undefined;

export function searchCatalog(query: string): CatalogResult {
  catalogIndex ??= buildSearchIndex(SPECIES_LIST);
  return queryCatalog(catalogIndex, query);
}
