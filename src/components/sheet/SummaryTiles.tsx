import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, FontScalingContext } from '~/components/ui/AppText';
import { Caption } from '~/components/ui/Caption';
import { CARD_CLASSES } from '~/components/ui/Card';
import { FigureView } from '~/components/ui/FigureView';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import type { SheetOverview, SheetTile } from '~/lib/sheet/sheetModel';

import { TermText } from './TermText';
import { TickRow } from './TickRow';

function Tile({ tile, className }: { tile: SheetTile; className: string }): ReactNode {
  return (
    <View accessible className={`gap-0.5 py-3 pl-[15px] pr-2 ${CARD_CLASSES} ${className}`}>
      <Caption className="-mr-2 mb-0.5">{tile.title}</Caption>
      <AppText variant="value">{tile.value}</AppText>
      <TermText variant="secondary" color="textSecondary" text={tile.caption} />
      {tile.scale && (
        <View className="mr-[7px] mt-1.5 gap-px">
          <FigureView figure={tile.scale.figure} />
          {tile.scale.tickRows.map((ticks) => (
            <TickRow key={ticks[0]} ticks={ticks} />
          ))}
          {tile.scale.hint !== undefined && <AppText variant="tick">{tile.scale.hint}</AppText>}
        </View>
      )}
    </View>
  );
}

interface TileRowProps {
  tiles: SheetTile[];
  /** Whether the row takes a share of its column's spare height, and centers its text in it. */
  isFlexible?: boolean;
}

function TileRow({ tiles, isFlexible = false }: TileRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isStacked = use(FontScalingContext) && isLargeText;
  const tileClasses = `${isStacked ? '' : 'flex-1'} ${isFlexible ? 'justify-center' : ''}`;
  return (
    <View className={`gap-2.5 ${isStacked ? '' : 'flex-row'} ${isFlexible ? 'grow' : ''}`}>
      {tiles.map((tile) => (
        <Tile key={tile.title} tile={tile} className={tileClasses} />
      ))}
    </View>
  );
}

export function SummaryTiles({ overview }: { overview: SheetOverview }): ReactNode {
  return (
    <>
      <TileRow tiles={[overview.temperature, overview.humidity]} />
      <TileRow tiles={[overview.colonySize, overview.queenLifespan]} isFlexible />
      <TileRow tiles={[overview.founding]} isFlexible />
    </>
  );
}
