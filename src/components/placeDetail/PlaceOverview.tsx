import type { Place } from '@fantail/domain';
import { ExpandableText } from '../common/ExpandableText';
import { Notice } from '../common/Notice';
import { WeatherCard } from '../weather/WeatherCard';
import { PlaceActions } from './PlaceActions';
import { PlaceHeading } from './PlaceHeading';

const MAX_COLLAPSED_DESCRIPTION_LENGTH = 125;

export function PlaceOverview({ place, isPreview }: { place: Place; isPreview: boolean }) {
  return (
    <>
      <PlaceHeading place={place} />
      <PlaceActions place={place} isPreview={isPreview} />
      <ExpandableText text={place.description} maxCollapsedLength={MAX_COLLAPSED_DESCRIPTION_LENGTH} />
      {!isPreview && <WeatherCard place={place} />}
      {place.safetyNote ? (
        <Notice iconName="warning" title="Before you go" message={place.safetyNote} />
      ) : null}
    </>
  );
}
