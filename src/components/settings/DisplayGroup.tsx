import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { RowGroup } from '~/components/ui/RowGroup';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { useRepository, useSettingsStore } from '~/hooks/useStores';
import { t } from '~/i18n';
import { reportSaveError } from '~/services/feedback';
import { APPEARANCES, TEMPERATURE_UNITS, type Settings } from '~/types/settings';
import { HEMISPHERES } from '~/types/time';

function ChoiceRow<T extends string>(props: ComponentProps<typeof SegmentedControl<T>>): ReactNode {
  return (
    <View className="gap-2 px-3.5 py-3">
      <AppText variant="label">{props.label}</AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

export function DisplayGroup(): ReactNode {
  const { updateSettings } = useRepository();
  const settings = useSettingsStore((state) => state);

  function saveSettings(changes: Partial<Settings>): void {
    updateSettings(changes).catch(reportSaveError);
  }

  return (
    <RowGroup title={t('settings.display')} footer={t('settings.hemisphereDetail')}>
      <ChoiceRow
        label={t('settings.appearanceLabel')}
        options={APPEARANCES}
        value={settings.appearance}
        getOptionLabel={(appearance) => t(`settings.appearance.${appearance}`)}
        onChange={(appearance) => saveSettings({ appearance })}
      />
      <ChoiceRow
        label={t('settings.temperatureLabel')}
        options={TEMPERATURE_UNITS}
        value={settings.temperatureUnit}
        getOptionLabel={(unit) => t(`settings.temperatureUnit.${unit}`)}
        onChange={(temperatureUnit) => saveSettings({ temperatureUnit })}
      />
      <ChoiceRow
        label={t('settings.hemisphereLabel')}
        options={HEMISPHERES}
        value={settings.hemisphere}
        getOptionLabel={(hemisphere) => t(`settings.hemisphere.${hemisphere}`)}
        onChange={(hemisphere) => saveSettings({ hemisphere })}
      />
    </RowGroup>
  );
}
