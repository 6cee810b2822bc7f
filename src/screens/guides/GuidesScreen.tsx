import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ArticleCard } from '~/components/guides/ArticleCard';
import { GuideCard } from '~/components/guides/GuideCard';
import { TabScreen } from '~/components/ui/Screen';
import { t } from '~/i18n';
import { GLOSSARY } from '~/lib/guides/glossary';
import { ANATOMY_PLATES, GUIDE_ARTICLES } from '~/lib/guides/guides';
import { useStackNavigation } from '~/navigation/routes';

export function GuidesScreen(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <TabScreen title={t('tabs.Guides')}>
      <ScrollView contentContainerClassName="gap-2.5 px-4 pb-4">
        <GuideCard
          coverName="anatomy"
          title={t('anatomy.title')}
          summary={t('anatomy.summary')}
          lengthLabel={t('anatomy.contents', {
            plateCount: ANATOMY_PLATES.length,
            partCount: ANATOMY_PLATES.flatMap((plate) => plate.parts).length,
          })}
          onPress={() => navigation.navigate('Anatomy')}
        />
        {GUIDE_ARTICLES.map((article) => (
          <ArticleCard
            key={article.id}
            article={article}
            onPress={() => navigation.navigate('Article', { articleId: article.id })}
          />
        ))}
        <GuideCard
          coverName="glossary"
          title={t('guides.glossary')}
          summary={t('guides.glossarySummary')}
          lengthLabel={t('guides.termCount', { total: GLOSSARY.length })}
          onPress={() => navigation.navigate('Glossary')}
        />
      </ScrollView>
    </TabScreen>
  );
}
