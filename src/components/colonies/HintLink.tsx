import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Icon, type IconName } from '~/components/ui/Icon';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useToday } from '~/hooks/useClock';
import { useJournal, useSettingsStore } from '~/hooks/useStores';
import { usePalette } from '~/hooks/useTheme';
import { t } from '~/i18n';
import { findSpecies } from '~/lib/catalog/catalog';
import {
  findColonyHint,
  HINT_SECTIONS,
  shouldDelayDiapause,
  type ColonyHint,
} from '~/lib/journal/colonyHints';
import { formatTemperatureRange } from '~/lib/sheet/formatting';
import { preventQuantityLineBreaks } from '~/lib/text/preventQuantityLineBreaks';
import { useStackNavigation } from '~/navigation/routes';
import { TONES, type Tone } from '~/theme/tones';
import type { Colony } from '~/types/records';

const HINT_STYLES: Record<ColonyHint, { icon: IconName; tone: Tone }> = {
  diapauseSeason: { icon: 'snow', tone: 'blue' },
  firstWorkers: { icon: 'sparkles', tone: 'success' },
  unknownQueen: { icon: 'search', tone: 'violet' },
  diapauseNextMonth: { icon: 'snow', tone: 'blue' },
};

/** The colony's hint, as a link to a section of a guide. */
export function HintLink({ colony }: { colony: Colony }): ReactNode {
  const navigation = useStackNavigation();
  const palette = usePalette();
  const hemisphere = useSettingsStore((settings) => settings.hemisphere);
  const unit = useSettingsStore((settings) => settings.temperatureUnit);
  const journal = useJournal(colony.id);
  const today = useToday();
  const hint = findColonyHint(colony, journal, hemisphere, today);
  if (hint === null) return null;

  const { icon, tone } = HINT_STYLES[hint];
  const { foreground, background } = TONES[tone];
  const diapauseTempC = findSpecies(colony.speciesId)?.diapauseTempC;
  const title = t(`colonies.hint.${hint}.title`);
  const detail =
    hint === 'diapauseSeason' && shouldDelayDiapause(colony, journal, today)
      ? t('colonies.hint.diapauseSeason.delayDetail')
      : t(`colonies.hint.${hint}.detail`, {
          diapauseTemperature: diapauseTempC && formatTemperatureRange(diapauseTempC, unit),
        });

  return (
    <TouchTarget
      role="link"
      label={`${title}, ${detail}`}
      onPress={() => navigation.navigate('Article', HINT_SECTIONS[hint])}
      className="flex-row items-center gap-3 rounded-2xl px-3.5 py-2.5"
      style={{ backgroundColor: palette[background] }}
    >
      <Icon name={icon} color={foreground} />
      <View className="flex-1">
        <AppText variant="secondaryLabel" color={foreground}>
          {title}
        </AppText>
        <AppText variant="secondary">{preventQuantityLineBreaks(detail)}</AppText>
      </View>
      <Icon name="chevron-forward" color={foreground} size={16} />
    </TouchTarget>
  );
}
