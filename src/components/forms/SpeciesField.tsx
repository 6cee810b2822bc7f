import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { SpeciesThumbnail } from '~/components/catalog/SpeciesThumbnail';
import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { t } from '~/i18n';
import { findSpecies } from '~/lib/catalog/catalog';
import type { ColonyFormValues, SpeciesChoice } from '~/lib/forms/colonyForm';

import { FieldFrame } from './FieldFrame';
import { SpeciesPicker } from './SpeciesPicker';

export function SpeciesField(): ReactNode {
  const { control, setValue } = useFormContext<ColonyFormValues>();
  const [speciesId, speciesName] = useWatch({ control, name: ['speciesId', 'speciesName'] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const species = findSpecies(speciesId);
  const name = species?.scientificName ?? speciesName;
  const fallbackDetail = t(name === null ? 'forms.chooseSpecies' : 'forms.customSpeciesDetail');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectSpecies(choice: SpeciesChoice): void {
    setValue('speciesId', choice.speciesId);
    setValue('speciesName', choice.speciesName);
    setIsPickerOpen(false);
  }

  return (
    <FieldFrame label={t('forms.species')}>
      <TouchTarget
        label={t('forms.speciesValue', { name: name ?? t('forms.unknown') })}
        onPress={openPicker}
        className="flex-row items-center gap-3 rounded-xl border border-border bg-surface p-2.5"
      >
        {!isLargeText && <SpeciesThumbnail speciesId={speciesId} size={48} />}
        <View className="flex-1">
          <AppText variant={name === null ? 'label' : 'species'}>
            {name ?? t('forms.unknown')}
          </AppText>
          <SecondaryText>{species?.commonName ?? fallbackDetail}</SecondaryText>
        </View>
        <Icon name="chevron-forward" color="textSecondary" size={16} />
      </TouchTarget>
      {isPickerOpen && (
        <SpeciesPicker
          initialQuery={speciesName ?? ''}
          onSelect={selectSpecies}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
