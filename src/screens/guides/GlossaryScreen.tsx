import { useState, type ReactNode } from 'react';
import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '~/components/ui/AppText';
import { Divider } from '~/components/ui/Divider';
import { EmptyState } from '~/components/ui/EmptyState';
import { StackScreen } from '~/components/ui/Screen';
import { SearchInput } from '~/components/ui/SearchInput';
import { useKeyboardHeight } from '~/hooks/useKeyboardHeight';
import { useTrackedVisit } from '~/hooks/useTrackedVisit';
import { t } from '~/i18n';
import { groupByLetter, searchGlossary } from '~/lib/guides/glossary';

export function GlossaryScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  useTrackedVisit('guide_opened');

  return (
    <StackScreen title={t('guides.glossary')}>
      <SearchInput
        label={t('guides.searchGlossary')}
        placeholder={t('guides.searchGlossary')}
        value={query}
        onChange={setQuery}
      />
      <SectionList
        sections={groupByLetter(searchGlossary(query))}
        stickySectionHeadersEnabled
        renderSectionHeader={({ section }) => (
          <View className="bg-background px-4 py-1.5">
            <AppText role="heading" variant="label" color="accent">
              {section.letter}
            </AppText>
          </View>
        )}
        renderItem={({ item }) => (
          <View accessible className="gap-0.5 bg-surface px-4 py-3">
            <AppText variant="label">{item.term}</AppText>
            <AppText color="textSecondary">{item.definition}</AppText>
          </View>
        )}
        ItemSeparatorComponent={Divider}
        SectionSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            illustration="no-results"
            title={t('guides.noTermMatch')}
            actionLabel={t('guides.showAllTerms')}
            onAction={() => setQuery('')}
          />
        }
        contentContainerStyle={{ paddingBottom: Math.max(bottom, keyboardHeight) }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </StackScreen>
  );
}
