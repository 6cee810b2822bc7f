import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { ModalPanel } from '~/components/ui/BottomPanel';
import { ChipButton } from '~/components/ui/ChipButton';
import { Icon } from '~/components/ui/Icon';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useRepository } from '~/hooks/useStores';
import { t } from '~/i18n';
import { playLightHaptic, reportSaveError } from '~/services/feedback';
import { STAGES, type Colony, type Stage } from '~/types/records';

/** All five stages fit a 568 pt screen. */
const PANEL_HEIGHT_FRACTION = 0.85;

interface StageOptionProps {
  stage: Stage;
  isSelected: boolean;
  onPress(): void;
}

function StageOption({ stage, isSelected, onPress }: StageOptionProps): ReactNode {
  const stageName = t(`colonies.stage.${stage}`);
  const explanation = t(`colonies.stageDetail.${stage}`);
  return (
    <TouchTarget
      role="radio"
      label={`${stageName}, ${explanation}`}
      isSelected={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-xl px-3 py-2.5 ${isSelected ? 'bg-accentSoft' : 'bg-surface'}`}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
      <View className="flex-1">
        <AppText variant="label">{stageName}</AppText>
        <SecondaryText>{explanation}</SecondaryText>
      </View>
    </TouchTarget>
  );
}

/** Shows the colony's stage, and opens a bottom sheet that changes it. */
export function StageChip({ colony }: { colony: Colony }): ReactNode {
  const { updateColony } = useRepository();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);
  const stageName = t(`colonies.stage.${colony.stage}`);

  function selectStage(stage: Stage): void {
    closePanel();
    updateColony(colony.id, { stage }).then(playLightHaptic, reportSaveError);
  }

  return (
    <>
      <ChipButton
        label={`${t('colonies.stageLabel')}, ${stageName}`}
        text={stageName}
        trailingIcon="chevron-down"
        tone="accent"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalPanel
          title={t('colonies.stageLabel')}
          maxHeightFraction={PANEL_HEIGHT_FRACTION}
          onClose={closePanel}
        >
          <View role="radiogroup" className="-mx-2">
            {STAGES.map((stage) => (
              <StageOption
                key={stage}
                stage={stage}
                isSelected={stage === colony.stage}
                onPress={() => selectStage(stage)}
              />
            ))}
          </View>
        </ModalPanel>
      )}
    </>
  );
}
