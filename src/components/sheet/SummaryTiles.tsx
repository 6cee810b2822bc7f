import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, FontScalingContext } from '~/components/ui/AppText';
import { Caption } from '~/components/ui/Caption';
import { CARD_CLASSES } from '~/components/ui/Card';
import { FigureView } from '~/components/ui/FigureView';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import type { SheetModel, SheetTile } from '~/lib/sheet/sheetModel';

import { TermText } from './TermText';
import { TickRow } from './TickRow';

function Tile({ tile, className = '' }: { tile: SheetTile; className?: string }): ReactNode {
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
        </View>
      )}
    </View>
  );
}

function TilePair({ tiles }: { tiles: SheetTile[] }): ReactNode {
  const isLargeText = useIsLargeText();
  const isStacked = use(FontScalingContext) && isLargeText;
  return (
    <View className={`gap-2.5 ${isStacked ? '' : 'flex-row'}`}>
      {tiles.map((tile) => (
        <Tile key={tile.title} tile={tile} className={isStacked ? '' : 'flex-1'} />
      ))}
    </View>
  );
}

export function SummaryTiles({ model }: { model: SheetModel }): ReactNode {
  return (
    <>
      <TilePair tiles={[model.temperature, model.humidity]} />
      <TilePair tiles={[model.colonySize, model.queenLifespan]} />
      <Tile tile={model.founding} />
    </>
  );
}
