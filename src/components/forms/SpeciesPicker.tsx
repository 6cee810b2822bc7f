import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CatalogList } from '~/components/catalog/CatalogList';
import { CatalogSearchInput } from '~/components/catalog/CatalogSearchInput';
import { SpeciesThumbnail } from '~/components/catalog/SpeciesThumbnail';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { Divider } from '~/components/ui/Divider';
import { EmptyState } from '~/components/ui/EmptyState';
import { ModalLayer } from '~/components/ui/ModalLayer';
import { RoundButton } from '~/components/ui/RoundButton';
import { MAX_HEADER_FONT_SCALE } from '~/components/ui/Screen';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { t } from '~/i18n';
import { searchCatalog } from '~/lib/catalog/searchCatalog';
import { isCustomSpeciesName, speciesNameSchema, type SpeciesChoice } from '~/lib/forms/colonyForm';
import { collapseWhitespace } from '~/lib/text/collapseWhitespace';

interface SpeciesPickerProps {
  initialQuery: string;
  onSelect(choice: SpeciesChoice): void;
  onClose(): void;
}

function UnknownSpeciesRow({ onPress }: { onPress(): void }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <TouchTarget
      label={t('forms.unknown')}
      onPress={onPress}
      className="flex-row items-center gap-3 border-b border-border bg-surface px-4 py-2.5"
    >
      {!isLargeText && <SpeciesThumbnail speciesId={null} size={68} />}
      <View className="flex-1">
        <AppText variant="label">{t('forms.unknown')}</AppText>
        <SecondaryText>{t('forms.unknownDetail')}</SecondaryText>
      </View>
    </TouchTarget>
  );
}

interface CustomSpeciesRowProps {
  name: string;
  isPrimary: boolean;
  onPress(): void;
}

function CustomSpeciesRow({ name, isPrimary, onPress }: CustomSpeciesRowProps): ReactNode {
  const error = speciesNameSchema.safeParse(name).error?.issues[0].message;
  return (
    <View className="border-b border-border bg-surface px-4 py-2.5">
      {error !== undefined && (
        <SecondaryText color="danger" className="pb-2">
          {error}
        </SecondaryText>
      )}
      <Button
        label={t('forms.useCustomSpecies', { name })}
        tone={isPrimary ? 'primary' : 'accent'}
        isDisabled={error !== undefined}
        onPress={onPress}
      />
    </View>
  );
}

export function SpeciesPicker({ initialQuery, onSelect, onClose }: SpeciesPickerProps): ReactNode {
  const [query, setQuery] = useState(initialQuery);
  const { top, bottom } = useSafeAreaInsets();
  const result = searchCatalog(query);
  const hasUnknownRow = query.trim() === '' || (result.isApproximate && result.matches.length > 0);
  const customName = collapseWhitespace(query);
  const selectUnknown = (): void => onSelect({ speciesId: null, speciesName: null });
  const selectCustom = (): void => onSelect({ speciesId: null, speciesName: customName });

  return (
    <ModalLayer onClose={onClose}>
      <View
        collapsable={false}
        onAccessibilityEscape={onClose}
        className="flex-1 rounded-t-3xl bg-background"
        style={{ marginTop: top + 12, paddingBottom: bottom }}
      >
        <View className="flex-row items-center py-2 pl-4 pr-3">
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="flex-1"
          >
            {t('forms.chooseSpecies')}
          </AppText>
          <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <CatalogSearchInput value={query} onChange={setQuery} />
        <View className="h-1.5" />
        <Divider />
        <CatalogList
          {...result}
          scrollResetKey={query}
          onSelect={(speciesId) => onSelect({ speciesId, speciesName: null })}
          header={
            <>
              {isCustomSpeciesName(customName) && (
                <CustomSpeciesRow
                  name={customName}
                  isPrimary={result.matches.length === 0}
                  onPress={selectCustom}
                />
              )}
              {hasUnknownRow && <UnknownSpeciesRow onPress={selectUnknown} />}
            </>
          }
          emptyState={
            <EmptyState
              illustration="no-results"
              title={t('catalog.noMatch')}
              actionLabel={t('forms.useUnknown')}
              actionTone="plain"
              onAction={selectUnknown}
            />
          }
        />
      </View>
    </ModalLayer>
  );
}
