import { PLACE_REGIONS, type PlaceFormValues } from '@fantail/domain';
import { useWatch } from 'react-hook-form';
import { PLACE_FIELDS } from '../../../../constants/placeFields';
import { useCatalog } from '../../../../hooks/catalog/useCatalog';
import { SectionHeader } from '../../../common/SectionHeader';
import { CoordinatesField } from '../fields/CoordinatesField';
import { PlaceTextField } from '../fields/PlaceTextField';
import { SelectField } from '../fields/SelectField';

const REGION_OPTIONS = PLACE_REGIONS.map((region) => ({ value: region, label: region }));

export function LocationSection({ placeId }: { placeId: string }) {
  const isNationalPark = useWatch<PlaceFormValues, 'isNationalPark'>({ name: 'isNationalPark' });
  const parkOptions = useCatalog()
    .nationalParks.filter((park) => park.id !== placeId)
    .map((park) => ({ value: park.id, label: park.name }));
  return (
    <>
      <CoordinatesField name="coordinates" placeId={placeId} />
      <SelectField name="region" label={PLACE_FIELDS.region.label} options={REGION_OPTIONS} />
      {!isNationalPark && (
        <SelectField
          name="parentParkId"
          label={PLACE_FIELDS.parentParkId.label}
          options={[{ value: null, label: 'No' }, ...parkOptions]}
        />
      )}
      <SectionHeader
        title="Access point"
        subtitle="For a place that isn’t on a road. Directions and weather use it instead."
      />
      <PlaceTextField name="accessPointName" placeholder="A car park, wharf or town" autoCorrect={false} />
      <CoordinatesField name="accessPointCoordinates" placeId={placeId} />
    </>
  );
}
