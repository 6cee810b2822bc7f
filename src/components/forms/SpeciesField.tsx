import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { SpeciesThumbnail } from '~/components/catalog/SpeciesThumbnail';
import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { t } from '~/i18n';
import { findSpecies } from '~/lib/catalog/catalog';
import type { ColonyFormValues } from '~/lib/forms/colonyForm';

import { FieldFrame } from './FieldFrame';
import { SpeciesPicker } from './SpeciesPicker';

export function SpeciesField(): ReactNode {
  const { field } = useController<ColonyFormValues, 'speciesId'>({ name: 'speciesId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const species = findSpecies(field.value);
  const name = species?.scientificName ?? t('forms.unknown');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectSpecies(speciesId: string | null): void {
    field.onChange(speciesId);
    setIsPickerOpen(false);
  }

  return (
    <FieldFrame label={t('forms.species')}>
      <TouchTarget
        label={t('forms.speciesValue', { name })}
        onPress={openPicker}
        className="flex-row items-center gap-3 rounded-xl border border-border bg-surface p-2.5"
      >
        {!isLargeText && <SpeciesThumbnail speciesId={field.value} size={48} />}
        <View className="flex-1">
          <AppText variant={species ? 'species' : 'label'}>{name}</AppText>
          <SecondaryText>{species?.commonName ?? t('forms.chooseSpecies')}</SecondaryText>
        </View>
        <Icon name="chevron-forward" color="textSecondary" size={16} />
      </TouchTarget>
      {isPickerOpen && (
        <SpeciesPicker onSelect={selectSpecies} onClose={() => setIsPickerOpen(false)} />
      )}
    </FieldFrame>
  );
}
