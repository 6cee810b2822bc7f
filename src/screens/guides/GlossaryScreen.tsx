import { useState, type ReactNode } from 'react';
import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '~/components/ui/AppText';
import { Divider } from '~/components/ui/Divider';
import { EmptyState } from '~/components/ui/EmptyState';
import { StackScreen } from '~/components/ui/Screen';
import { SearchInput } from '~/components/ui/SearchInput';
import { useKeyboardHeight } from '~/hooks/useKeyboardHeight';
import { useResultAnnouncement } from '~/hooks/useResultAnnouncement';
import { useTrackedVisit } from '~/hooks/useTrackedVisit';
import { t } from '~/i18n';
import { GLOSSARY, groupByLetter, searchGlossary, type GlossaryGroup } from '~/lib/guides/glossary';

export function GlossaryScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const terms = searchGlossary(query);
  const groups: GlossaryGroup[] = query.trim() === '' ? groupByLetter(terms) : [{ data: terms }];

  useTrackedVisit('guide_opened');
  useResultAnnouncement(
    query,
    t('guides.filteredTermCount', { shown: terms.length, total: GLOSSARY.length }),
  );

  return (
    <StackScreen title={t('guides.glossary')}>
      <SearchInput
        label={t('guides.searchGlossary')}
        placeholder={t('guides.searchGlossary')}
        value={query}
        onChange={setQuery}
      />
      <SectionList
        // Each query mounts a new list, whose scroll offset is 0.
        key={query}
        sections={terms.length > 0 ? groups : []}
        stickySectionHeadersEnabled
        renderSectionHeader={({ section }) =>
          section.letter === undefined ? null : (
            <View className="bg-background px-4 py-1.5">
              <AppText role="heading" variant="label" color="accent">
                {section.letter}
              </AppText>
            </View>
          )
        }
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
