import type { ReactNode } from 'react';

import { ChipButton } from '~/components/ui/ChipButton';
import { RoundButton } from '~/components/ui/RoundButton';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { t } from '~/i18n';
import { useStackNavigation } from '~/navigation/routes';

/** With large text it shows only its icon, so that the header stays on one row. */
export function LogRoundButton(): ReactNode {
  const navigation = useStackNavigation();
  const HeaderButton = useIsLargeText() ? RoundButton : ChipButton;
  return (
    <HeaderButton
      label={t('round.title')}
      icon="checkmark-done"
      tone="accent"
      onPress={() => navigation.navigate('Round', {})}
    />
  );
}
