import { useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';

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
import { splitAtHeading } from '~/lib/guides/markdown';
import type { StackScreenProps } from '~/navigation/routes';

export function ArticleScreen({ route, navigation }: StackScreenProps<'Article'>): ReactNode {
  const { articleId, heading } = route.params;
  const articleIndex = GUIDE_ARTICLES.findIndex(({ id }) => id === articleId);
  const article = GUIDE_ARTICLES[articleIndex];
  const nextArticle = GUIDE_ARTICLES.at(articleIndex + 1);
  const [leadingMarkdown, sectionMarkdown] =
    heading === undefined ? [article.body] : splitAtHeading(article.body, heading);
  const scrollRef = useRef<ScrollView>(null);
  useTrackedVisit('guide_opened');

  function scrollToSection({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <DefinitionProvider>
      <StackScreen title={article.title}>
        <ScrollBody ref={scrollRef}>
          <View className="items-center gap-1 rounded-2xl bg-illustrationBackground px-4 pb-4 pt-2">
            <Illustration source={GUIDE_COVERS[article.id]} className="size-32" />
            <AppText variant="label" color="onIllustration" className="text-center">
              {article.summary}
            </AppText>
          </View>
          <ArticleBody markdown={leadingMarkdown} />
          {sectionMarkdown !== undefined && (
            <View testID="linked-section" onLayout={scrollToSection}>
              <ArticleBody markdown={sectionMarkdown} />
            </View>
          )}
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
