import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ImagePreview } from '~/components/share/ImagePreview';
import { OffscreenSheet } from '~/components/share/OffscreenSheet';
import { PdfPreview } from '~/components/share/PdfPreview';
import { BottomBar } from '~/components/ui/BottomBar';
import { Button } from '~/components/ui/Button';
import { ChipButton, ChipGroup } from '~/components/ui/ChipButton';
import { StackScreen } from '~/components/ui/Screen';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { useSheetModel } from '~/hooks/useSheetModel';
import { useSheetSharing } from '~/hooks/useSheetSharing';
import { useRepository } from '~/hooks/useStores';
import { t } from '~/i18n';
import type { StackScreenProps } from '~/navigation/routes';
import { reportSaveError } from '~/services/feedback';
import { SHEET_FORMATS, IMAGE_LAYOUTS, type Settings } from '~/types/settings';

type ShareChoices = Pick<Settings, 'exportFormat' | 'imageLayout'>;

export function ShareCareSheetScreen({ route }: StackScreenProps<'ShareCareSheet'>): ReactNode {
  const { settingsStore, updateSettings } = useRepository();
  // The screen holds its own copy, so that sharing works even when the choices cannot be stored.
  const [{ exportFormat, imageLayout }, setChoices] = useState<ShareChoices>(
    settingsStore.getState,
  );
  const model = useSheetModel(route.params.speciesId, exportFormat);
  const { isCreatingFile, captureRequest, shareCareSheet } = useSheetSharing(model, exportFormat);
  const isImage = exportFormat === 'image';

  function changeChoices(changes: Partial<ShareChoices>): void {
    if (isCreatingFile) return;
    setChoices({ exportFormat, imageLayout, ...changes });
    updateSettings(changes).catch(reportSaveError);
  }

  return (
    <StackScreen title={t('share.title')}>
      <View className="flex-1 gap-2 px-4 pb-2.5">
        <SegmentedControl
          label={t('share.formatLabel')}
          options={SHEET_FORMATS}
          value={exportFormat}
          getOptionLabel={(format) => t(`share.format.${format}`)}
          onChange={(format) => changeChoices({ exportFormat: format })}
        />
        <View className="flex-1 overflow-hidden rounded-2xl bg-border">
          {isImage ? (
            <ImagePreview model={model} layout={imageLayout} />
          ) : (
            <PdfPreview model={model} />
          )}
        </View>
        <View className="items-center gap-0.5">
          {isImage && (
            <ChipGroup>
              {IMAGE_LAYOUTS.map((layout) => (
                <ChipButton
                  key={layout}
                  role="radio"
                  label={t(`share.layout.${layout}`)}
                  isSelected={layout === imageLayout}
                  onPress={() => changeChoices({ imageLayout: layout })}
                />
              ))}
            </ChipGroup>
          )}
          <SecondaryText className="text-center" maxFontSizeMultiplier={1.5}>
            {t(`share.description.${isImage ? imageLayout : exportFormat}`)}
          </SecondaryText>
        </View>
      </View>
      <BottomBar>
        <Button
          label={t(`share.${isCreatingFile ? 'progress' : 'action'}.${exportFormat}`)}
          icon="share-outline"
          isBusy={isCreatingFile}
          className="flex-1"
          onPress={shareCareSheet}
        />
      </BottomBar>
      {captureRequest && (
        <OffscreenSheet model={model} layout={imageLayout} onReady={captureRequest.onReady} />
      )}
    </StackScreen>
  );
}
