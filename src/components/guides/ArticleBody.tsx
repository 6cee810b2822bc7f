import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { Illustration } from '~/components/ui/Illustration';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { StepList } from '~/components/ui/StepList';
import { GUIDE_FIGURES } from '~/generated/images';
import { parseGuideLink } from '~/lib/guides/markdown';
import { FONT_FAMILIES } from '~/theme/typography';

import { ArticleLink } from './ArticleLink';

const RENDER_RULES: RenderRules = {
  body: ({ key }, children) => (
    <View key={key} className="gap-3.5">
      {children}
    </View>
  ),
  heading2: ({ key }, children) => (
    <View key={key} accessible role="heading" className="mt-3">
      {children}
    </View>
  ),
  paragraph: ({ key }, children) => <View key={key}>{children}</View>,
  textgroup: ({ key }, children, [parent]) => (
    <AppText key={key} variant={parent.type === 'heading2' ? 'value' : 'article'}>
      {children}
    </AppText>
  ),
  text: ({ content }) => content,
  softbreak: () => ' ',
  strong: ({ key }, children) => (
    <Text key={key} style={{ fontFamily: FONT_FAMILIES.semibold }}>
      {children}
    </Text>
  ),
  em: ({ key }, children) => (
    <Text key={key} style={{ fontFamily: FONT_FAMILIES.serif }}>
      {children}
    </Text>
  ),
  link: ({ key, attributes, children }) => (
    <ArticleLink key={key} url={attributes.href} label={children[0].content} />
  ),
  blockquote: ({ key }, children) => (
    <View key={key} className="flex-row gap-2.5 rounded-2xl bg-warningSoft p-3.5">
      <View className="pt-0.5">
        <Icon name="warning" color="warning" />
      </View>
      <View className="flex-1 gap-2">{children}</View>
    </View>
  ),
  ordered_list: ({ key }, children) => <StepList key={key}>{children}</StepList>,
  bullet_list: ({ key }, children) => (
    <View key={key} className="gap-2.5">
      {children.map((item, index) => (
        <View key={index} className="flex-row gap-2.5">
          <AppText
            aria-hidden
            variant="article"
            color="accent"
            className="min-w-[26px] text-center"
          >
            •
          </AppText>
          <View className="flex-1">{item}</View>
        </View>
      ))}
    </View>
  ),
  list_item: ({ key }, children) => <View key={key}>{children}</View>,
  image: ({ key, attributes }) => (
    <View key={key} accessible role="img" aria-label={attributes.alt} className="gap-2">
      <Illustration
        source={GUIDE_FIGURES[parseGuideLink(attributes.src).id]}
        className="aspect-[7/4] w-full rounded-2xl p-2"
      />
      <SecondaryText>{attributes.alt}</SecondaryText>
    </View>
  ),
};

/** Renders a guide's Markdown with the app's own components, so it needs no style sheet. */
export function ArticleBody({ markdown }: { markdown: string }): ReactNode {
  return <Markdown rules={RENDER_RULES}>{markdown}</Markdown>;
}
