import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ArticleBody } from '~/components/guides/ArticleBody';
import { ArticleCard } from '~/components/guides/ArticleCard';
import { DefinitionProvider } from '~/components/guides/DefinitionProvider';
import { AppText } from '~/components/ui/AppText';
import { Caption } from '~/components/ui/Caption';
import { Illustration } from '~/components/ui/Illustration';
import { StackScreen } from '~/components/ui/Screen';
import { ScrollBody } from '~/components/ui/ScrollBody';
import { GUIDE_COVERS } from '~/generated/images';
import { useTrackedVisit } from '~/hooks/useTrackedVisit';
import { t } from '~/i18n';
import { GUIDE_ARTICLES } from '~/lib/guides/guides';
import type { StackScreenProps } from '~/navigation/routes';

export function ArticleScreen({ route, navigation }: StackScreenProps<'Article'>): ReactNode {
  const articleIndex = GUIDE_ARTICLES.findIndex(({ id }) => id === route.params.articleId);
  const article = GUIDE_ARTICLES[articleIndex];
  const nextArticle = GUIDE_ARTICLES.at(articleIndex + 1);
  useTrackedVisit('guide_opened');

  return (
    <DefinitionProvider>
      <StackScreen title={article.title}>
        <ScrollBody>
          <View className="items-center gap-1 rounded-2xl bg-illustrationBackground px-4 pb-4 pt-2">
            <Illustration source={GUIDE_COVERS[article.id]} className="size-32" />
            <AppText variant="label" color="onIllustration" className="text-center">
              {article.summary}
            </AppText>
          </View>
          <ArticleBody markdown={article.body} />
          {nextArticle && (
            <View className="mt-3 gap-2">
              <Caption>{t('guides.nextGuide')}</Caption>
              <ArticleCard
                article={nextArticle}
                onPress={() => navigation.replace('Article', { articleId: nextArticle.id })}
              />
            </View>
          )}
        </ScrollBody>
      </StackScreen>
    </DefinitionProvider>
  );
}
