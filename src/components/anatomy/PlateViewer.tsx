import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { ThemeScope } from '~/components/ui/ThemeScope';
import { ZoomButtons, ZoomView } from '~/components/ui/ZoomView';
import { PLATE_IMAGES } from '~/generated/images';
import { useZoom } from '~/hooks/useZoom';
import { t } from '~/i18n';
import type { AnatomyPart, AnatomyPlate } from '~/types/anatomy';

import { LeaderLine } from './LeaderLine';
import { PartMarker } from './PartMarker';

interface PlateViewerProps {
  plate: AnatomyPlate;
  size: number;
  selectedPart: AnatomyPart | null;
  onSelectPart(part: AnatomyPart): void;
}

export function PlateViewer({
  plate,
  size,
  selectedPart,
  onSelectPart,
}: PlateViewerProps): ReactNode {
  const zoom = useZoom(size, size, selectedPart);
  const { transform } = zoom;

  return (
    <View className="overflow-hidden rounded-2xl bg-illustrationBackground">
      {/* The plate's background is light in both schemes. */}
      <ThemeScope scheme="light">
        <View style={{ width: size, height: size }}>
          <ZoomView zoom={zoom}>
            <Image
              source={PLATE_IMAGES[plate.imageAsset]}
              accessible
              accessibilityLabel={plate.caption}
              allowDownscaling={false}
              style={{ flex: 1 }}
            />
            {plate.parts.map((part) => (
              <LeaderLine
                key={part.number}
                pin={{ part, plateSize: size, transform }}
                isSelected={part === selectedPart}
              />
            ))}
            {plate.parts.map((part) => (
              <PartMarker
                key={part.number}
                pin={{ part, plateSize: size, transform }}
                isSelected={part === selectedPart}
                onPress={() => onSelectPart(part)}
              />
            ))}
          </ZoomView>
        </View>
        <View className="flex-row items-center pb-1 pl-4 pr-1">
          <AppText variant="secondary" color="onIllustration" className="flex-1">
            {t('anatomy.hint')}
          </AppText>
          <ZoomButtons zoom={zoom} />
        </View>
      </ThemeScope>
    </View>
  );
}
