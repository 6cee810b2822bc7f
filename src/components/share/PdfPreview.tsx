import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText, FontScalingContext } from '~/components/ui/AppText';
import { Caption } from '~/components/ui/Caption';
import { Divider } from '~/components/ui/Divider';
import { FigureView } from '~/components/ui/FigureView';
import { ThemeScope } from '~/components/ui/ThemeScope';
import { useScreenWidth } from '~/hooks/useScreenWidth';
import { t } from '~/i18n';
import type { SheetModel } from '~/lib/sheet/sheetModel';

const SCREEN_WIDTH_FRACTION = 0.8;
const A4_HEIGHT_PER_WIDTH = Math.SQRT2;

function listPageSections(model: SheetModel): { title: string }[][] {
  const { temperature, humidity, activity, calendar, size, lifespans } = model;
  const { behavior, defenses, foraging, foundingSteps, feeding, notesTitle } = model;
  return [
    [temperature, humidity, activity, calendar, size, lifespans],
    [behavior, defenses, foraging, foundingSteps, feeding, { title: notesTitle }],
  ];
}

/** A page-shaped card that lists what the PDF holds. */
export function PdfPreview({ model }: { model: SheetModel }): ReactNode {
  const width = SCREEN_WIDTH_FRACTION * useScreenWidth();
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center py-4">
      <FontScalingContext value={false}>
        <ThemeScope scheme="light">
          <View className="absolute -bottom-1.5 -right-1.5 left-1.5 top-1.5 rounded bg-background opacity-70" />
          <View
            accessible
            className="gap-2.5 rounded bg-surface p-4"
            style={{ width, minHeight: width * A4_HEIGHT_PER_WIDTH }}
          >
            <View className="rounded-lg bg-illustrationBackground py-2">
              <FigureView figure={model.heading.portrait} />
            </View>
            <View>
              <AppText variant="species">{model.heading.scientificName}</AppText>
              <AppText variant="tick" color="textSecondary">
                {model.heading.subtitle}
              </AppText>
            </View>
            <Divider />
            <View className="flex-row justify-between gap-2">
              {listPageSections(model).map((sections, pageIndex) => (
                <View key={pageIndex} className="shrink gap-1">
                  <Caption color="accent">{t('share.page', { number: pageIndex + 1 })}</Caption>
                  {sections.map(({ title }) => (
                    <AppText key={title} variant="tick" color="textSecondary">
                      {title}
                    </AppText>
                  ))}
                </View>
              ))}
            </View>
          </View>
        </ThemeScope>
      </FontScalingContext>
    </ScrollView>
  );
}
