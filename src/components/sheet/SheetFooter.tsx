import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { SecondaryText } from '~/components/ui/SecondaryText';
import type { SheetModel } from '~/lib/sheet/sheetModel';

export function SheetFooter({ appName, description, notice }: SheetModel['footer']): ReactNode {
  return (
    <View accessible className="items-center gap-0.5 pt-1">
      <SecondaryText className="text-center">
        <AppText variant="secondaryLabel" color="accent">
          {appName}
        </AppText>
        {` · ${description}`}
      </SecondaryText>
      <SecondaryText variant="tick" className="text-center">
        {notice}
      </SecondaryText>
    </View>
  );
}
