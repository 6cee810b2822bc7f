import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '~/components/ui/AppText';
import { Divider } from '~/components/ui/Divider';
import { Icon } from '~/components/ui/Icon';
import { StackScreen } from '~/components/ui/Screen';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import licenses from '~/generated/licenses.json';
import { t } from '~/i18n';

function LicenseRow({
  name,
  license,
  paragraphIndexes,
}: (typeof licenses.packages)[number]): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="bg-surface px-4">
      <TouchTarget
        label={`${name}, ${license}`}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 py-3"
      >
        <View className="flex-1">
          <AppText variant="secondaryLabel">{name}</AppText>
          <SecondaryText>{license}</SecondaryText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" size={16} />
      </TouchTarget>
      {isExpanded && (
        <SecondaryText className="pb-4">
          {paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n')}
        </SecondaryText>
      )}
    </View>
  );
}

export function LicensesScreen(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <StackScreen title={t('about.licenses')}>
      <Divider />
      <FlatList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenseRow {...item} />}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{ paddingBottom: bottom }}
      />
    </StackScreen>
  );
}
