import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, Linking, View } from 'react-native';

import { PhotoButton } from '~/components/journal/PhotoButton';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { RoundButton } from '~/components/ui/RoundButton';
import { SecondaryText } from '~/components/ui/SecondaryText';
import type { PhotoPicker } from '~/hooks/usePhotoPicker';
import { usePhotoUri } from '~/hooks/usePhotoUri';
import { usePalette } from '~/hooks/useTheme';
import { t } from '~/i18n';
import type { PhotoSelection } from '~/types/photos';

import { FieldFrame } from './FieldFrame';

function PhotoProgress(): ReactNode {
  const { accent } = usePalette();
  return (
    <View
      accessible
      className="aspect-[16/10] items-center justify-center gap-2 rounded-xl bg-surfaceSecondary p-4"
    >
      <ActivityIndicator color={accent} />
      <SecondaryText className="text-center">{t('forms.photoLoading')}</SecondaryText>
    </View>
  );
}

function PhotoPreview({ photo, onRemove }: { photo: PhotoSelection; onRemove(): void }): ReactNode {
  const uri = usePhotoUri(photo);
  return (
    <View>
      <PhotoButton uri={uri} />
      <View className="absolute right-1 top-1">
        <RoundButton icon="close" label={t('forms.removePhoto')} onPress={onRemove} />
      </View>
    </View>
  );
}

interface PhotoFieldProps {
  photoPicker: PhotoPicker;
  isOptional?: boolean;
}

export function PhotoField({ photoPicker, isOptional }: PhotoFieldProps): ReactNode {
  const { isPicking, isDenied, pickPhoto, removePhoto } = photoPicker;
  const { field, fieldState } = useController<{ photo: PhotoSelection | null }, 'photo'>({
    name: 'photo',
  });
  const { ref, value: photo } = field;

  return (
    <FieldFrame
      ref={ref}
      label={t('forms.photo')}
      isOptional={isOptional}
      error={fieldState.error?.message}
    >
      <View className="gap-2.5">
        {isPicking ? (
          <PhotoProgress />
        ) : (
          photo && <PhotoPreview photo={photo} onRemove={removePhoto} />
        )}
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            label={t('forms.takePhoto')}
            icon="camera-outline"
            tone="accent"
            className="grow"
            isDisabled={isPicking}
            onPress={() => pickPhoto('camera')}
          />
          <Button
            label={t('forms.choosePhoto')}
            icon="images-outline"
            tone="accent"
            className="grow"
            isDisabled={isPicking}
            onPress={() => pickPhoto('library')}
          />
        </View>
      </View>
      {isDenied && (
        <Notice tone="warning" title={t('forms.photoDenied')}>
          <Button label={t('forms.openSettings')} onPress={() => Linking.openSettings()} />
        </Notice>
      )}
    </FieldFrame>
  );
}
