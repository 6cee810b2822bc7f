import type { ReactNode } from 'react';

import { t } from '~/i18n';
import { estimateReadingMinutes } from '~/lib/guides/markdown';
import type { GuideArticle } from '~/types/guides';

import { GuideCard } from './GuideCard';

interface ArticleCardProps {
  article: GuideArticle;
  onPress(): void;
}

export function ArticleCard({ article, onPress }: ArticleCardProps): ReactNode {
  return (
    <GuideCard
      coverName={article.id}
      title={article.title}
      summary={article.summary}
      lengthLabel={t('guides.readingTime', { minutes: estimateReadingMinutes(article.body) })}
      onPress={onPress}
    />
  );
}
