import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { ROW_CLASSES } from '~/components/ui/GroupRow';
import { NumberDisc } from '~/components/ui/NumberDisc';
import { RowGroup } from '~/components/ui/RowGroup';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { t } from '~/i18n';
import type { AnatomyPart, AnatomyPlate } from '~/types/anatomy';

interface PartListProps {
  plate: AnatomyPlate;
  onSelectPart(part: AnatomyPart): void;
}

export function PartList({ plate, onSelectPart }: PartListProps): ReactNode {
  return (
    <View className="gap-4 pb-4 pt-2">
      <SecondaryText aria-hidden className="px-1">
        {plate.caption}
      </SecondaryText>
      <RowGroup title={t('anatomy.parts')}>
        {plate.parts.map((part) => (
          <TouchTarget
            key={part.number}
            label={`${part.number}. ${part.name}`}
            onPress={() => onSelectPart(part)}
            className={ROW_CLASSES}
          >
            <NumberDisc number={part.number} tone="accent" />
            <AppText className="flex-1">{part.name}</AppText>
          </TouchTarget>
        ))}
      </RowGroup>
    </View>
  );
}
