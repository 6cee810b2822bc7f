import type { SpeciesBadge, SpeciesWarning } from '~/lib/catalog/badges';
import type { Figure } from '~/lib/figures/figure';
import type { Palette } from '~/theme/colors';
import type { SheetFormat, TemperatureUnit } from '~/types/settings';
import type { Hemisphere } from '~/types/time';

export interface SheetOptions {
  /** An exported sheet has both temperature units and explains its terms. */
  medium: 'screen' | SheetFormat;
  hemisphere: Hemisphere;
  temperatureUnit: TemperatureUnit;
  palette: Palette;
}

export interface SheetHeading {
  scientificName: string;
  subtitle: string;
  portrait: Figure;
  portraitLabel: string;
  warnings: SpeciesWarning[];
  badges: SpeciesBadge[];
}

export interface SheetTile {
  title: string;
  value: string;
  caption: string;
  /** Each row of ticks is evenly spaced from one end of the figure to the other. */
  scale?: { figure: Figure; tickRows: string[][]; hint?: string };
}

export interface ActivitySection {
  title: string;
  figure: Figure;
  ticks: string[];
  sentence: string;
}

export interface CalendarSection {
  title: string;
  figure: Figure;
  monthLabels: string[];
  sentence: string;
  flightSentence: string | null;
}

/** Positions are fractions of the figure's width. */
export interface SizeSection {
  title: string;
  figure: Figure;
  casteLabels: { name: string; length: string; center: number }[];
  barLabel: { text: string; left: number };
  sentence: string;
}

export interface TextSection {
  title: string;
  text: string;
}

export interface SheetTerm {
  glossaryId: string;
  name: string;
  explanation: string;
}

/** The part of a sheet that is above the fold on a phone. */
export interface SheetOverview {
  heading: SheetHeading;
  temperature: SheetTile;
  humidity: SheetTile;
  colonySize: SheetTile;
  queenLifespan: SheetTile;
  founding: SheetTile;
}

/** Every value, sentence and figure of a species sheet. Renderers only lay it out. */
export interface SheetModel extends SheetOverview {
  documentTitle: string;
  /** Without an extension. */
  fileName: string;
  activity: ActivitySection;
  calendar: CalendarSection;
  behavior: TextSection;
  defenses: TextSection;
  foraging: TextSection;
  foundingSteps: { title: string; steps: string[] };
  feeding: TextSection;
  lifespans: { title: string; rows: { caste: string; value: string }[] };
  size: SizeSection;
  terms: { title: string; items: SheetTerm[] };
  /** The sender's own text; see `addSheetNote`. */
  note: TextSection | null;
  ruledLinesTitle: string;
  footer: { appName: string; description: string; notice: string };
}
