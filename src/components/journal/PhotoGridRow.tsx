import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '~/hooks/useClock';
import { useScreenWidth } from '~/hooks/useScreenWidth';
import { t } from '~/i18n';
import { PHOTO_COLUMN_COUNT } from '~/lib/journal/timeline';
import { formatRelativeDate } from '~/lib/time/dates';
import { SCREEN_GUTTER } from '~/theme/layout';
import type { EntryOfType } from '~/types/records';

import { EntryPhoto } from './EntryPhoto';

const TILE_GAP = 6;

export function PhotoGridRow({ entries }: { entries: EntryOfType<'photo'>[] }): ReactNode {
  const today = useToday();
  const rowWidth = useScreenWidth() - 2 * SCREEN_GUTTER;
  const tileSize = (rowWidth + TILE_GAP) / PHOTO_COLUMN_COUNT - TILE_GAP;

  function getTileLabel({ caption, at }: EntryOfType<'photo'>): string {
    const labelParts = [t('journal.viewPhoto'), caption, formatRelativeDate(new Date(at), today)];
    return labelParts.filter(Boolean).join(', ');
  }

  return (
    <View className="flex-row px-4" style={{ gap: TILE_GAP, paddingBottom: TILE_GAP }}>
      {entries.map((entry) => (
        <EntryPhoto
          key={entry.id}
          entry={entry}
          label={getTileLabel(entry)}
          style={{ width: tileSize, height: tileSize }}
        />
      ))}
    </View>
  );
}
