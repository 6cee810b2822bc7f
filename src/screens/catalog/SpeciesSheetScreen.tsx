import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { FavoriteToggle } from '~/components/catalog/FavoriteToggle';
import { DefinitionProvider } from '~/components/guides/DefinitionProvider';
import { SheetView } from '~/components/sheet/SheetView';
import { BottomBar } from '~/components/ui/BottomBar';
import { Button } from '~/components/ui/Button';
import { StackScreen } from '~/components/ui/Screen';
import { useScrollTitle } from '~/hooks/useScrollTitle';
import { useTrackedVisit } from '~/hooks/useTrackedVisit';
import { t } from '~/i18n';
import { getSpecies } from '~/lib/catalog/catalog';
import type { StackScreenProps } from '~/navigation/routes';

/** The scroll offset at which the name under the portrait leaves the viewport. */
const TITLE_SCROLL_THRESHOLD = 250;

export function SpeciesSheetScreen({
  route,
  navigation,
}: StackScreenProps<'SpeciesSheet'>): ReactNode {
  const { speciesId } = route.params;
  const species = getSpecies(speciesId);
  const { title, onScroll } = useScrollTitle(species.scientificName, TITLE_SCROLL_THRESHOLD);
  useTrackedVisit('sheet_opened');

  return (
    <DefinitionProvider>
      <StackScreen title={title} accessory={<FavoriteToggle species={species} hasDisc />}>
        <ScrollView
          onScroll={onScroll}
          scrollEventThrottle={16}
          contentContainerClassName="px-4 pb-4"
        >
          <SheetView species={species} />
        </ScrollView>
        <BottomBar>
          <Button
            label={t('sheet.share')}
            icon="share-outline"
            tone="accent"
            className="grow"
            onPress={() => navigation.navigate('ShareCareSheet', { speciesId })}
          />
          <Button
            label={t('sheet.startColony')}
            icon="add"
            className="grow"
            onPress={() => navigation.navigate('ColonyForm', { speciesId })}
          />
        </BottomBar>
      </StackScreen>
    </DefinitionProvider>
  );
}
