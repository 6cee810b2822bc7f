import { t } from '~/i18n';
import type { Tone } from '~/theme/tones';
import type { Difficulty, Species } from '~/types/species';

export interface SpeciesBadge {
  label: string;
  tone: Tone;
}

export interface SpeciesWarning extends SpeciesBadge {
  detail: string;
}

const DIFFICULTY_TONES: Record<Difficulty, Tone> = { 1: 'success', 2: 'warning', 3: 'danger' };

export function getDifficultyBadge({ difficulty }: Species): SpeciesBadge {
  return { label: t(`catalog.difficulty.level${difficulty}`), tone: DIFFICULTY_TONES[difficulty] };
}

export function getSpeciesWarnings({ stingSeverity, legalNote }: Species): SpeciesWarning[] {
  const warnings: SpeciesWarning[] = [];
  if (stingSeverity === 'painful' || stingSeverity === 'severe') {
    warnings.push({
      label: t(`catalog.sting.${stingSeverity}.label`),
      detail: t(`catalog.sting.${stingSeverity}.detail`),
      tone: 'danger',
    });
  }
  if (legalNote !== null) {
    warnings.push({ label: t('catalog.restricted'), detail: legalNote, tone: 'warning' });
  }
  return warnings;
}
