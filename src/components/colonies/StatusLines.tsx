import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { SecondaryText } from '~/components/ui/SecondaryText';
import type { ColonyStatus } from '~/hooks/useColonyStatus';

export function StatusLines({ summary, diapauseNote }: ColonyStatus): ReactNode {
  return (
    <>
      {summary !== '' && <SecondaryText>{summary}</SecondaryText>}
      {diapauseNote !== null && (
        <View className="flex-row items-center gap-1">
          <Icon name="snow" color="diapause" size={13} />
          <SecondaryText color="diapause" className="shrink">
            {diapauseNote}
          </SecondaryText>
        </View>
      )}
    </>
  );
}
