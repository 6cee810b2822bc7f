import type { ReactNode } from 'react';

import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { useSettingsStore } from '~/hooks/useStores';
import { t } from '~/i18n';
import { findSpecies } from '~/lib/catalog/catalog';
import { formatRange, formatTemperatureRange } from '~/lib/sheet/formatting';
import { useStackNavigation } from '~/navigation/routes';
import type { Colony } from '~/types/records';

/** A colony's species name. A catalog species adds its climate and a link to its sheet. */
export function SpeciesSummary({ colony }: { colony: Colony }): ReactNode {
  const navigation = useStackNavigation();
  const isLargeText = useIsLargeText();
  const unit = useSettingsStore((settings) => settings.temperatureUnit);
  const species = findSpecies(colony.speciesId);

  if (!species) {
    return (
      <AppText variant={colony.speciesName === null ? 'body' : 'species'} color="textSecondary">
        {colony.speciesName ?? t('colonies.unknownSpecies')}
      </AppText>
    );
  }

  const temperature = formatTemperatureRange(
    { min: species.tempMinC, max: species.tempMaxC },
    unit,
  );
  const humidity = t('colonies.humidity', {
    range: formatRange({ min: species.humidityMinPct, max: species.humidityMaxPct }),
  });
  return (
    <>
      <TouchTarget
        role="link"
        label={t('sheet.documentTitle', { name: species.scientificName })}
        onPress={() => navigation.navigate('SpeciesSheet', { speciesId: species.id })}
        className="z-10 -my-2.5 flex-row items-center gap-0.5 py-2.5"
      >
        <AppText variant="species" color="accent" className="shrink">
          {species.scientificName}
        </AppText>
        <Icon name="chevron-forward" color="accent" size={14} />
      </TouchTarget>
      <SecondaryText>{[temperature, humidity].join(isLargeText ? '\n' : ' · ')}</SecondaryText>
    </>
  );
}
