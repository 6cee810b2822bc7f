import { useRoute } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Linking, View } from 'react-native';

import { PhotoButton } from '~/components/journal/PhotoButton';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { RoundButton } from '~/components/ui/RoundButton';
import { useServices } from '~/hooks/useServices';
import { useStoredPhotoUri } from '~/hooks/useStoredPhotoUri';
import { useRepository } from '~/hooks/useStores';
import { t } from '~/i18n';
import { announceMessage, showToast } from '~/services/feedback';
import type { PhotoPickResult, PhotoSelection, PickerSource } from '~/types/photos';

import { FieldFrame } from './FieldFrame';

interface PhotoFormValues {
  photo: PhotoSelection | null;
}

export function PhotoField({ isOptional }: { isOptional?: boolean }): ReactNode {
  const { photoService, logger } = useServices();
  const { saveFormDraft, removeFormDraft } = useRepository();
  const route = useRoute();
  const { getValues } = useFormContext<PhotoFormValues>();
  const { field, fieldState } = useController<PhotoFormValues, 'photo'>({ name: 'photo' });
  const { value: photo, onChange } = field;
  const storedUri = useStoredPhotoUri(photo?.kind === 'stored' ? photo.path : null);
  const [isDenied, setIsDenied] = useState(false);
  const isPickerOpenRef = useRef(false);

  function applyPickResult(result: PhotoPickResult): void {
    setIsDenied(result.status === 'denied');
    if (result.status === 'denied') announceMessage(t('forms.photoDenied'));
    if (result.status === 'picked') onChange({ kind: 'picked', uri: result.uri });
  }

  async function openPicker(source: PickerSource): Promise<void> {
    if (isPickerOpenRef.current) return;
    isPickerOpenRef.current = true;
    const draft = { name: route.name, params: { ...route.params, draftValues: getValues() } };
    await saveFormDraft(draft)
      .then(() => photoService.requestPhoto(source).finally(removeFormDraft))
      .then(applyPickResult, (error: unknown) => {
        logger.logError('requestPhoto', error);
        showToast('error', t('forms.photoFailed'));
      });
    isPickerOpenRef.current = false;
  }

  return (
    <FieldFrame label={t('forms.photo')} isOptional={isOptional} error={fieldState.error?.message}>
      {photo && (
        <View className="mb-1">
          <PhotoButton uri={photo.kind === 'picked' ? photo.uri : storedUri} caption="" />
          <View className="absolute right-1 top-1">
            <RoundButton
              icon="close"
              label={t('forms.removePhoto')}
              onPress={() => onChange(null)}
            />
          </View>
        </View>
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label={t('forms.takePhoto')}
          icon="camera-outline"
          tone="accent"
          className="grow"
          onPress={() => openPicker('camera')}
        />
        <Button
          label={t('forms.choosePhoto')}
          icon="images-outline"
          tone="accent"
          className="grow"
          onPress={() => openPicker('library')}
        />
      </View>
      {isDenied && (
        <Notice tone="warning" title={t('forms.photoDenied')}>
          <Button label={t('forms.openSettings')} onPress={() => Linking.openSettings()} />
        </Notice>
      )}
    </FieldFrame>
  );
}
