import type { Place } from '../catalog';
import { createSlug } from './createSlug';
import { formatExactDuration, parseDurationMinutes } from './durationText';
import { parseCoordinates } from './parseCoordinates';
import type { PlaceFormValues } from './placeForm';

export const EMPTY_PLACE_FORM: PlaceFormValues = {
  name: '',
  alternateNames: '',
  categoryId: '',
  summary: '',
  description: '',
  isNationalPark: false,
  isFeatured: false,
  coordinates: '',
  region: '',
  parentParkId: null,
  accessPointName: '',
  accessPointCoordinates: '',
  visitDuration: '2 hr',
  recommendedMonths: [],
  safetyNote: '',
  illustrationId: null,
  photos: [],
  tips: [],
  activities: [],
  articles: [],
};

type PlaceMetadata = Pick<Place, 'id' | 'status' | 'updatedAt' | 'photoUrls'> &
  Partial<Pick<Place, 'slug' | 'uncreditedCommonsFiles'>>;

export function convertPlaceToForm(place: Place): PlaceFormValues {
  const { accessPoint, photoCredits } = place;
  return {
    name: place.name,
    alternateNames: place.alternateNames.join(', '),
    categoryId: place.categoryId,
    summary: place.summary,
    description: place.description,
    isNationalPark: place.isNationalPark,
    isFeatured: place.isFeatured,
    coordinates: `${place.lat}, ${place.lng}`,
    region: place.region,
    parentParkId: place.parentParkId,
    accessPointName: accessPoint?.name ?? '',
    accessPointCoordinates: accessPoint ? `${accessPoint.lat}, ${accessPoint.lng}` : '',
    visitDuration: formatExactDuration(place.visitDurationMinutes),
    recommendedMonths: place.recommendedMonths,
    safetyNote: place.safetyNote ?? '',
    illustrationId: place.illustrationId,
    photos: place.photoUrls.map((url, index) => ({
      url,
      upload: null,
      author: photoCredits[index]?.author ?? '',
      licenseName: photoCredits[index]?.licenseName ?? '',
      licenseUrl: photoCredits[index]?.licenseUrl ?? '',
      sourceUrl: photoCredits[index]?.sourceUrl ?? '',
    })),
    tips: place.tips,
    activities: place.activities.map(({ durationMinutes, ...activity }) => ({
      ...activity,
      duration: formatExactDuration(durationMinutes),
      durationLabel: activity.durationLabel ?? '',
      url: activity.url ?? '',
    })),
    articles: place.articles.map(({ placeId, ...article }) => article),
  };
}

function parseValidText<Value>(parseText: (text: string) => Value | null, text: string): Value {
  const value = parseText(text);
  if (value === null) throw new RangeError(`text must have passed placeFormSchema, received "${text}"`);
  return value;
}

/** `values` must have passed `placeFormSchema`. */
export function convertFormToPlace(values: PlaceFormValues, metadata: PlaceMetadata): Place {
  const { coordinates, accessPointName, accessPointCoordinates, visitDuration, photos, ...fields } = values;
  const alternateNames = values.alternateNames.split(/[,\n]/).map((name) => name.trim());
  return {
    ...fields,
    ...metadata,
    ...parseValidText(parseCoordinates, coordinates),
    slug: metadata.slug ?? createSlug(values.name, metadata.id),
    uncreditedCommonsFiles: metadata.uncreditedCommonsFiles ?? [],
    alternateNames: [...new Set(alternateNames.filter(Boolean))],
    accessPoint: accessPointName
      ? { name: accessPointName, ...parseValidText(parseCoordinates, accessPointCoordinates) }
      : null,
    parentParkId: values.isNationalPark ? null : values.parentParkId,
    visitDurationMinutes: parseValidText(parseDurationMinutes, visitDuration),
    recommendedMonths: [...new Set(values.recommendedMonths)],
    safetyNote: values.safetyNote || null,
    photoCredits: photos.map(({ author, licenseName, licenseUrl, sourceUrl }) => ({
      author,
      licenseName,
      licenseUrl: licenseUrl || null,
      sourceUrl: sourceUrl || null,
    })),
    activities: values.activities.map(({ duration, ...activity }) => ({
      ...activity,
      durationMinutes: parseValidText(parseDurationMinutes, duration),
      durationLabel: activity.durationLabel || null,
      url: activity.url || null,
    })),
    articles: values.articles.map((article) => ({ ...article, placeId: metadata.id })),
  };
}
