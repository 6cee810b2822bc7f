import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { CARD_CLASSES } from '~/components/ui/Card';
import { Illustration } from '~/components/ui/Illustration';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { PLATE_IMAGES } from '~/generated/images';
import { t } from '~/i18n';
import type { ComparedSubfamily } from '~/lib/guides/guides';

interface WaistFigureProps {
  subfamily: ComparedSubfamily;
  className: string;
}

/** The badges are the drawing's legend: their tones match its highlighted segments. */
export function WaistFigure({ subfamily, className }: WaistFigureProps): ReactNode {
  return (
    <View accessible className={`${CARD_CLASSES} ${className}`}>
      <Illustration
        source={PLATE_IMAGES[`waist-${subfamily.toLowerCase()}`]}
        className="aspect-square w-full"
      />
      <View className="gap-1 p-3">
        <AppText variant="title">{subfamily}</AppText>
        <SecondaryText>{t(`anatomy.waist.${subfamily}`)}</SecondaryText>
        <View className="mt-1 items-start gap-1">
          <Badge label={t('anatomy.waist.petiole')} tone="accent" icon="ellipse" />
          {subfamily === 'Myrmicinae' && (
            <Badge label={t('anatomy.waist.postpetiole')} tone="warning" icon="ellipse" />
          )}
        </View>
      </View>
    </View>
  );
}
