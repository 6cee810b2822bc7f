import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { TouchTarget } from '~/components/ui/TouchTarget';
import { t } from '~/i18n';
import { useStackNavigation, type StackRoutes } from '~/navigation/routes';

import { MissingPhoto } from './MissingPhoto';
import { PhotoThumbnail } from './PhotoThumbnail';

const WIDE_FRAME: ViewStyle = { width: '100%', aspectRatio: 16 / 10 };

export interface PhotoButtonProps {
  /** Null shows a placeholder for an absent file. */
  uri: string | null;
  label?: string;
  /** Identifies a stored photo. Without it, the viewer shows `uri` alone and has no actions. */
  viewerParams?: StackRoutes['Photo'];
  style?: ViewStyle;
}

/** A photo that opens full screen. */
export function PhotoButton({
  uri,
  label,
  viewerParams,
  style = WIDE_FRAME,
}: PhotoButtonProps): ReactNode {
  const navigation = useStackNavigation();
  if (uri === null) {
    return (
      <View className="overflow-hidden rounded-xl bg-surfaceSecondary" style={style}>
        <MissingPhoto />
      </View>
    );
  }
  return (
    <TouchTarget
      label={label ?? t('journal.viewPhoto')}
      onPress={() => navigation.navigate('Photo', viewerParams ?? { uri })}
    >
      <PhotoThumbnail uri={uri} style={style} />
    </TouchTarget>
  );
}
