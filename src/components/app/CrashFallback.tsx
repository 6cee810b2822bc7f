import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';

import { EmptyState } from '~/components/ui/EmptyState';
import { t } from '~/i18n';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ScrollView className="bg-background" contentContainerClassName="grow justify-center py-12">
      <EmptyState
        illustration="error"
        title={t('errors.crashTitle')}
        detail={t('errors.crashDetail')}
        actionLabel={t('errors.crashAction')}
        onAction={resetErrorBoundary}
      />
    </ScrollView>
  );
}
