import type { ReactNode } from 'react';

import { RoundButton } from '~/components/ui/RoundButton';
import { useToday } from '~/hooks/useClock';
import { useJournal } from '~/hooks/useStores';
import { t } from '~/i18n';
import { isFedToday } from '~/lib/journal/colonyStatus';
import { useStackNavigation } from '~/navigation/routes';
import type { Colony } from '~/types/records';

export function FeedButton({ colony }: { colony: Colony }): ReactNode {
  const navigation = useStackNavigation();
  const isFed = isFedToday(useJournal(colony.id), useToday());
  return (
    <RoundButton
      icon={isFed ? 'checkmark' : 'restaurant-outline'}
      tone={isFed ? 'success' : 'accent'}
      label={t('colonies.feed', { name: colony.name })}
      onPress={() => navigation.navigate('EntryForm', { colonyId: colony.id, type: 'feeding' })}
    />
  );
}
