import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { BottomBar } from '~/components/ui/BottomBar';
import { RoundButton } from '~/components/ui/RoundButton';
import { StackScreen } from '~/components/ui/Screen';
import { useCloseWhenDeleted } from '~/hooks/useCloseWhenDeleted';
import { useStoredPhotoUri } from '~/hooks/usePhotoUri';
import { useJournal } from '~/hooks/useStores';
import { t } from '~/i18n';
import { listEntries } from '~/lib/journal/entries';
import { formatFullDate } from '~/lib/time/dates';
import { useStackNavigation } from '~/navigation/routes';

import { SetCoverButton, SharePhotoButton } from './PhotoActions';
import { PhotoPager } from './PhotoPager';

const MAX_CAPTION_FONT_SCALE = 1.5;

interface JournalPhotoViewerProps {
  colonyId: string;
  initialEntryId: string;
}

/** The photo entries of a colony, in the timeline's order. */
export function JournalPhotoViewer({
  colonyId,
  initialEntryId,
}: JournalPhotoViewerProps): ReactNode {
  const navigation = useStackNavigation();
  const entries = listEntries(useJournal(colonyId), 'photo');
  const [entryId, setEntryId] = useState(initialEntryId);
  const entry = entries.find(({ id }) => id === entryId);
  const uri = useStoredPhotoUri(entry?.photoPath ?? null);
  useCloseWhenDeleted(!entry);

  if (!entry) return null;

  const entryIndex = entries.indexOf(entry);
  return (
    <StackScreen
      title={formatFullDate(new Date(entry.at))}
      subtitle={t('journal.viewer.position', { position: entryIndex + 1, total: entries.length })}
      accessory={
        <RoundButton
          icon="create-outline"
          label={t('journal.viewer.edit')}
          onPress={() => navigation.navigate('EntryForm', { colonyId, entryId })}
        />
      }
    >
      <View className="flex-1">
        <PhotoPager
          // An edit or a sync that reorders the photos remounts the pager at the current one.
          key={entries.map(({ id }) => id).join()}
          photos={entries.map(({ photoPath, caption }) => ({
            kind: 'stored',
            path: photoPath,
            caption,
          }))}
          initialIndex={entryIndex}
          onChangeIndex={(index) => setEntryId(entries[index].id)}
        />
        {entry.caption !== null && (
          <View className="pointer-events-none absolute inset-x-0 bottom-0 bg-black/70 px-4 py-2.5">
            <AppText className="text-center" maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
              {entry.caption}
            </AppText>
          </View>
        )}
      </View>
      <BottomBar>
        {uri !== null && (
          <>
            <SharePhotoButton uri={uri} />
            <SetCoverButton colonyId={colonyId} uri={uri} />
          </>
        )}
      </BottomBar>
    </StackScreen>
  );
}
