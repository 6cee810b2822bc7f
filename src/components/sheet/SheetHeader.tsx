import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { FigureBackdrop } from '~/components/ui/FigureView';
import { Notice } from '~/components/ui/Notice';
import type { SheetHeading } from '~/lib/sheet/sheetModel';

interface SheetHeaderProps {
  heading: SheetHeading;
  /** In a column with spare height, the portrait grows by most of it. */
  minPortraitHeight?: number;
}

export function SheetHeader({ heading, minPortraitHeight = 210 }: SheetHeaderProps): ReactNode {
  return (
    <View className="grow-[6] gap-2 pb-0.5">
      <View
        accessible
        role="img"
        aria-label={heading.portraitLabel}
        className="grow rounded-2xl bg-illustrationBackground"
        style={{ minHeight: minPortraitHeight }}
      >
        <FigureBackdrop figure={heading.portrait} fit="contain" />
      </View>
      <View className="pt-1">
        <AppText role="heading" variant="speciesTitle">
          {heading.scientificName}
        </AppText>
        <AppText color="textSecondary">{heading.subtitle}</AppText>
      </View>
      {heading.warnings.map(({ label, detail, tone }) => (
        <Notice key={label} title={label} detail={detail} tone={tone} />
      ))}
      <View className="flex-row flex-wrap gap-1.5">
        {heading.badges.map(({ label, tone }) => (
          <Badge key={label} label={label} tone={tone} />
        ))}
      </View>
    </View>
  );
}
