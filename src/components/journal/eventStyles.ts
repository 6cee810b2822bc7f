import type { IconName } from '~/components/ui/Icon';
import type { TimelineEvent } from '~/lib/journal/timeline';
import type { Tone } from '~/theme/tones';

export const EVENT_STYLES: Record<TimelineEvent['type'], { icon: IconName; tone: Tone }> = {
  feeding: { icon: 'restaurant-outline', tone: 'warning' },
  watering: { icon: 'water-outline', tone: 'blue' },
  count: { icon: 'stats-chart-outline', tone: 'accent' },
  photo: { icon: 'camera-outline', tone: 'pink' },
  move: { icon: 'swap-horizontal', tone: 'success' },
  note: { icon: 'document-text-outline', tone: 'violet' },
  founding: { icon: 'flag', tone: 'primary' },
};
