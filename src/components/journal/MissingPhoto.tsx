import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { t } from '~/i18n';

/** The text still fits a grid tile on a 320 pt screen. */
const MAX_FONT_SCALE = 1.15;

/** Fills the frame of a photo whose file is absent. */
export function MissingPhoto(): ReactNode {
  return (
    <View className="flex-1 items-center justify-center gap-0.5 px-1">
      <Icon name="image-outline" color="textSecondary" size={24} />
      <SecondaryText maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center">
        {t('journal.photoMissing')}
      </SecondaryText>
    </View>
  );
}
