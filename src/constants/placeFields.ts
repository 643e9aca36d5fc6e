import type { PlaceFieldName } from '@fantail/domain';
import type { IconName } from '../components/common/Icon';

export const PLACE_SECTION_NAMES = [
  'Basics',
  'Location',
  'Photos',
  'Visiting',
  'Tips',
  'Things to do',
  'Articles',
] as const;

export type PlaceSectionName = (typeof PLACE_SECTION_NAMES)[number];
export type CoordinatesFieldName = 'coordinates' | 'accessPointCoordinates';

export const PLACE_SECTION_ICONS: Record<PlaceSectionName, IconName> = {
  Basics: 'document-text',
  Location: 'location',
  Photos: 'images',
  Visiting: 'time',
  Tips: 'bulb',
  'Things to do': 'walk',
  Articles: 'newspaper',
};

/** The label of each field of the place form, and the section that it is in. */
export const PLACE_FIELDS: Record<PlaceFieldName, { label: string; sectionName: PlaceSectionName }> = {
  name: { label: 'Name', sectionName: 'Basics' },
  alternateNames: { label: 'Other names', sectionName: 'Basics' },
  categoryId: { label: 'Category', sectionName: 'Basics' },
  summary: { label: 'Summary', sectionName: 'Basics' },
  description: { label: 'Description', sectionName: 'Basics' },
  isNationalPark: { label: 'National park', sectionName: 'Basics' },
  isFeatured: { label: 'Featured', sectionName: 'Basics' },
  coordinates: { label: 'Coordinates', sectionName: 'Location' },
  region: { label: 'Region', sectionName: 'Location' },
  parentParkId: { label: 'Inside a national park', sectionName: 'Location' },
  accessPointName: { label: 'Access point name', sectionName: 'Location' },
  accessPointCoordinates: { label: 'Access point coordinates', sectionName: 'Location' },
  photos: { label: 'Photos', sectionName: 'Photos' },
  illustrationId: { label: 'Illustration', sectionName: 'Photos' },
  visitDuration: { label: 'Time to allow', sectionName: 'Visiting' },
  recommendedMonths: { label: 'Best months', sectionName: 'Visiting' },
  safetyNote: { label: 'Safety note', sectionName: 'Visiting' },
  tips: { label: 'Tips', sectionName: 'Tips' },
  activities: { label: 'Things to do', sectionName: 'Things to do' },
  articles: { label: 'Articles', sectionName: 'Articles' },
};
