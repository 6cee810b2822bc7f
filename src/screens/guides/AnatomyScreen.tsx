import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PartList } from '~/components/anatomy/PartList';
import { PartPanel } from '~/components/anatomy/PartPanel';
import { PlateViewer } from '~/components/anatomy/PlateViewer';
import { ChipButton } from '~/components/ui/ChipButton';
import { StackScreen } from '~/components/ui/Screen';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useScreenWidth } from '~/hooks/useScreenWidth';
import { useTrackedVisit } from '~/hooks/useTrackedVisit';
import { t } from '~/i18n';
import { ANATOMY_PLATES } from '~/lib/guides/guides';
import { getPlateScrollOffset } from '~/lib/guides/plateScrollOffset';
import type { StackScreenProps } from '~/navigation/routes';
import { SCREEN_GUTTER } from '~/theme/layout';
import { PLATE_IDS, type AnatomyPart, type PlateId } from '~/types/anatomy';

export function AnatomyScreen({ navigation }: StackScreenProps<'Anatomy'>): ReactNode {
  const [plate, setPlate] = useState(ANATOMY_PLATES[0]);
  const [selectedPart, setSelectedPart] = useState<AnatomyPart | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const { height: viewportHeight, onLayout: onViewportLayout } = useLayoutSize();
  const { height: pickerHeight, onLayout: onPickerLayout } = useLayoutSize();
  const { height: viewerHeight, onLayout: onViewerLayout } = useLayoutSize();
  const plateSize = useScreenWidth() - 2 * SCREEN_GUTTER;
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isLargeText = useIsLargeText();
  useTrackedVisit('guide_opened');

  useEffect(() => {
    if (!selectedPart) return;
    const layout = { viewportHeight, pickerHeight, viewerHeight, plateSize };
    const y = getPlateScrollOffset(layout, selectedPart.y);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [selectedPart, viewportHeight, pickerHeight, viewerHeight, plateSize, isMotionReduced]);

  function selectPlate(plateId: PlateId): void {
    setPlate(ANATOMY_PLATES[PLATE_IDS.indexOf(plateId)]);
    setSelectedPart(null);
  }

  const comparisonLink = (
    <ChipButton
      label={t('anatomy.waist.title')}
      tone="accent"
      onPress={() => navigation.navigate('WaistComparison')}
    />
  );

  return (
    <StackScreen title={t('anatomy.title')} accessory={!isLargeText && comparisonLink}>
      <ScrollView
        ref={scrollRef}
        onLayout={onViewportLayout}
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: bottom }}
      >
        <View className="pb-2.5" onLayout={onPickerLayout}>
          {isLargeText && comparisonLink}
          <SegmentedControl
            label={t('anatomy.plateLabel')}
            options={PLATE_IDS}
            value={plate.id}
            getOptionLabel={(plateId) => t(`anatomy.plate.${plateId}`)}
            onChange={selectPlate}
          />
        </View>
        <View onLayout={onViewerLayout}>
          <PlateViewer
            key={plate.id}
            plate={plate}
            size={plateSize}
            selectedPart={selectedPart}
            onSelectPart={setSelectedPart}
          />
        </View>
        <PartList plate={plate} onSelectPart={setSelectedPart} />
      </ScrollView>
      {selectedPart && (
        <PartPanel parts={plate.parts} part={selectedPart} onChange={setSelectedPart} />
      )}
    </StackScreen>
  );
}
