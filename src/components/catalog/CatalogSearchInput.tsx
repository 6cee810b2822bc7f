import type { ReactNode } from 'react';

import { SearchInput } from '~/components/ui/SearchInput';
import { t } from '~/i18n';

interface CatalogSearchInputProps {
  value: string;
  onChange(query: string): void;
}

export function CatalogSearchInput(props: CatalogSearchInputProps): ReactNode {
  return (
    <SearchInput
      label={t('catalog.searchLabel')}
      placeholder={t('catalog.searchPlaceholder')}
      {...props}
    />
  );
}
