import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { t } from '~/i18n';
import { useStackNavigation } from '~/navigation/routes';

import { PhotoThumbnail } from './PhotoThumbnail';

const WIDE_FRAME: ViewStyle = { width: '100%', aspectRatio: 16 / 9 };

interface PhotoButtonProps {
  /** Null shows a placeholder for an absent file. */
  uri: string | null;
  caption?: string;
  style?: ViewStyle;
}

/** A photo that opens full screen. */
export function PhotoButton({ uri, style = WIDE_FRAME }: PhotoButtonProps): ReactNode {
  const navigation = useStackNavigation();
  if (uri === null) {
    return (
      <View className="items-center gap-1 rounded-xl bg-surfaceSecondary p-4">
        <Icon name="image-outline" color="textSecondary" size={28} />
        <SecondaryText className="text-center">{t('journal.photoMissing')}</SecondaryText>
      </View>
    );
  }
  return (
    <TouchTarget
      label={t('journal.viewPhoto')}
      onPress={() => navigation.navigate('Photo', { uri })}
    >
      <PhotoThumbnail uri={uri} style={style} />
    </TouchTarget>
  );
}
