import { MAX_PLACE_NOTE_LENGTH } from '@fantail/domain';
import { MonthsField } from '../fields/MonthsField';
import { PlaceTextField } from '../fields/PlaceTextField';

export function VisitingSection() {
  return (
    <>
      <PlaceTextField
        name="visitDuration"
        hint="Used in route plans. For example, 45 min or 2 hr 30 min."
        autoCapitalize="none"
      />
      <MonthsField />
      <PlaceTextField
        name="safetyNote"
        placeholder="Rips, tides, avalanche paths…"
        hint="Optional."
        characterLimit={MAX_PLACE_NOTE_LENGTH}
        multiline
      />
    </>
  );
}
