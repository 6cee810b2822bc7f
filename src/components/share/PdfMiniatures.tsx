import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FontScalingContext } from '~/components/ui/AppText';
import { Divider } from '~/components/ui/Divider';
import { FigureBackdrop, FigureView } from '~/components/ui/FigureView';
import { ThemeScope } from '~/components/ui/ThemeScope';
import { MAX_RULED_LINE_COUNT } from '~/lib/sheet/html/carePage';
import type { SheetHeading, SheetModel, SheetTile } from '~/lib/sheet/sheetModel';
import { PALETTES } from '~/theme/colors';
import { TONES } from '~/theme/tones';

import { MiniatureSection, MiniatureText, TextLines } from './MiniatureParts';

// Lengths are half of the CSS pixels in lib/sheet/html/styles.ts.
const PAGE_SIZE = { width: 397, height: 561 };
const PAGE_GAP = 14;
const BODY_WIDTH = 345;
const COLUMN_WIDTH = 107;
const DOUBLE_COLUMN_WIDTH = 226;
const INDENT_WIDTH = 14;
const TILE_TEXT_WIDTH = 68;

export const PDF_MINIATURES_WIDTH = 2 * PAGE_SIZE.width + PAGE_GAP;

function Heading({ scientificName, subtitle, portrait, warnings }: SheetHeading): ReactNode {
  return (
    <View className="shrink gap-[3px]">
      <View className="h-[140px] shrink flex-row rounded-lg bg-illustrationBackground">
        <View className="w-[160px] pl-2.5 pt-2">
          <MiniatureText variant="species" fontSize={17}>
            {scientificName.replace(' ', '\n')}
          </MiniatureText>
          <MiniatureText color="onIllustration" fontSize={7}>
            {subtitle}
          </MiniatureText>
        </View>
        <View className="m-1 flex-1">
          <FigureBackdrop figure={portrait} fit="contain" />
        </View>
      </View>
      {warnings.map(({ label, detail, tone }) => (
        <View
          key={label}
          className="rounded px-[7px] py-0.5"
          style={{ backgroundColor: PALETTES.light[TONES[tone].background] }}
        >
          <TextLines text={detail} width={BODY_WIDTH - INDENT_WIDTH} />
        </View>
      ))}
    </View>
  );
}

function TileCard({ tiles }: { tiles: SheetTile[] }): ReactNode {
  return (
    <View className="flex-1 rounded-lg border border-border px-1.5 py-1">
      {tiles.map(({ title, value, caption, scale }) => (
        <View key={title}>
          <MiniatureText variant="caption" color="textSecondary" fontSize={5}>
            {title}
          </MiniatureText>
          <MiniatureText variant="value" fontSize={scale ? 12 : 8}>
            {value}
          </MiniatureText>
          {scale && <FigureView figure={scale.figure} />}
          <TextLines text={caption} width={TILE_TEXT_WIDTH} />
        </View>
      ))}
    </View>
  );
}

function HandoutPage({ model }: { model: SheetModel }): ReactNode {
  return (
    <View className="flex-1 justify-between gap-1 pb-1">
      <View className="shrink gap-[5px]">
        <Heading {...model.heading} />
        <View className="flex-row gap-[5px]">
          <TileCard tiles={[model.temperature]} />
          <TileCard tiles={[model.humidity]} />
          <TileCard tiles={[model.colonySize, model.queenLifespan]} />
          <TileCard tiles={[model.founding]} />
        </View>
      </View>
      {[model.activity, model.calendar].map(({ title, figure, sentence }) => (
        <MiniatureSection key={title} title={title}>
          <FigureView figure={figure} />
          <TextLines text={sentence} width={BODY_WIDTH} />
        </MiniatureSection>
      ))}
      <MiniatureSection title={model.feeding.title}>
        <TextLines text={model.feeding.text} width={BODY_WIDTH} />
      </MiniatureSection>
      {model.note && (
        <MiniatureSection
          title={model.note.title}
          className="flex-row gap-1.5 rounded bg-accentSoft px-[7px] py-0.5"
        >
          <MiniatureText fontSize={6.5} className="flex-1 py-0.5">
            {model.note.text}
          </MiniatureText>
        </MiniatureSection>
      )}
    </View>
  );
}

function CarePage({ model }: { model: SheetModel }): ReactNode {
  const { foundingSteps, size, lifespans, terms } = model;
  return (
    <View className="flex-1 gap-1.5">
      <View className="border-b border-accent pb-0.5">
        <MiniatureText variant="species" fontSize={12}>
          {model.heading.scientificName}
        </MiniatureText>
      </View>
      <View className="flex-row justify-between">
        {[model.behavior, model.defenses, model.foraging].map(({ title, text }) => (
          <MiniatureSection key={title} title={title}>
            <TextLines text={text} width={COLUMN_WIDTH} />
          </MiniatureSection>
        ))}
      </View>
      <View className="flex-row justify-between">
        <View className="gap-1.5" style={{ width: DOUBLE_COLUMN_WIDTH }}>
          <MiniatureSection title={foundingSteps.title}>
            {foundingSteps.steps.map((step) => (
              <View key={step} className="mb-[3px] flex-row gap-[5px]">
                <View className="size-[9px] rounded-full bg-accentSoft" />
                <View>
                  <TextLines text={step} width={DOUBLE_COLUMN_WIDTH - INDENT_WIDTH} />
                </View>
              </View>
            ))}
          </MiniatureSection>
          <MiniatureSection title={size.title}>
            <View className="rounded bg-illustrationBackground">
              <FigureView figure={size.figure} />
            </View>
            <TextLines text={size.sentence} width={DOUBLE_COLUMN_WIDTH} />
          </MiniatureSection>
        </View>
        <View className="gap-1.5" style={{ width: COLUMN_WIDTH }}>
          <MiniatureSection title={lifespans.title} className="gap-1">
            {lifespans.rows.map(({ caste, value }) => (
              <TextLines key={caste} text={caste + value} width={COLUMN_WIDTH} />
            ))}
          </MiniatureSection>
          <MiniatureSection title={terms.title}>
            {terms.items.map(({ name, explanation }) => (
              <TextLines key={name} text={name + explanation} width={COLUMN_WIDTH} />
            ))}
          </MiniatureSection>
        </View>
      </View>
      <MiniatureSection title={model.ruledLinesTitle} className="flex-1 gap-[13px] overflow-hidden">
        {Array.from({ length: MAX_RULED_LINE_COUNT }, (_, lineIndex) => (
          <Divider key={lineIndex} />
        ))}
      </MiniatureSection>
    </View>
  );
}

function Page({ appName, children }: { appName: string; children: ReactNode }): ReactNode {
  return (
    <View
      testID="pdf-miniature"
      className="gap-1 rounded-md bg-surface px-[26px] pb-[45px] pt-7"
      style={PAGE_SIZE}
    >
      {children}
      <Divider />
      <MiniatureText variant="label" color="accent" fontSize={8}>
        {appName}
      </MiniatureText>
    </View>
  );
}

/** Both PDF pages, with the model's figures and headings, and gray lines for its body text. */
export function PdfMiniatures({ model }: { model: SheetModel }): ReactNode {
  return (
    <FontScalingContext value={false}>
      <ThemeScope scheme="light" className="flex-row justify-between">
        <Page appName={model.footer.appName}>
          <HandoutPage model={model} />
        </Page>
        <Page appName={model.footer.appName}>
          <CarePage model={model} />
        </Page>
      </ThemeScope>
    </FontScalingContext>
  );
}
