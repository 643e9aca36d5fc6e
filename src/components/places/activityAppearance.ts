import { type Activity, ACTIVITY_TYPES, type ActivityType, type Difficulty } from '@fantail/domain';
import type { Tone } from '../../constants/theme';
import { formatDuration, joinDetails } from '../../utils/formatters';
import type { IconName } from '../common/Icon';

export const ACTIVITY_APPEARANCES: Record<ActivityType, { label: string; iconName: IconName; tone: Tone }> = {
  walk: { label: 'Walks', iconName: 'walk', tone: 'success' },
  water: { label: 'On the water', iconName: 'water', tone: 'info' },
  wildlife: { label: 'Wildlife', iconName: 'paw', tone: 'warning' },
  culture: { label: 'Culture', iconName: 'library', tone: 'violet' },
  food: { label: 'Food and drink', iconName: 'restaurant', tone: 'primary' },
  scenic: { label: 'Scenic', iconName: 'camera', tone: 'info' },
  adventure: { label: 'Adventure', iconName: 'flash', tone: 'primary' },
};

export const ACTIVITY_TYPE_OPTIONS = ACTIVITY_TYPES.map((type) => ({
  value: type,
  ...ACTIVITY_APPEARANCES[type],
}));

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  easiest: 'Easiest',
  easy: 'Easy',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  expert: 'Expert',
};

/** Formats as "3 hr return · Easy". */
export function formatActivityDetails({ durationLabel, durationMinutes, difficulty }: Activity): string {
  return joinDetails(
    durationLabel ?? formatDuration(durationMinutes),
    difficulty && DIFFICULTY_LABELS[difficulty],
  );
}
