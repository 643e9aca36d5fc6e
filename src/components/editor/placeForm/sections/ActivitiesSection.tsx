import { DIFFICULTIES, MAX_PLACE_NOTE_LENGTH, type PlaceFormValues } from '@fantail/domain';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useServices } from '../../../../contexts/ServicesContext';
import { Button } from '../../../common/Button';
import { FormTextField } from '../../../common/FormTextField';
import { IconTile } from '../../../common/IconTile';
import {
  ACTIVITY_APPEARANCES,
  ACTIVITY_TYPE_OPTIONS,
  DIFFICULTY_LABELS,
} from '../../../places/activityAppearance';
import { LinkField } from '../fields/LinkField';
import { SelectField } from '../fields/SelectField';
import { ItemCard } from '../ItemCard';
import { ItemList } from '../ItemList';

const EMPTY_ACTIVITY = {
  title: '',
  description: '',
  type: 'walk',
  duration: '',
  durationLabel: '',
  difficulty: null,
  url: '',
} as const;

const DIFFICULTY_OPTIONS = [
  { value: null, label: 'Not graded' },
  ...DIFFICULTIES.map((difficulty) => ({ value: difficulty, label: DIFFICULTY_LABELS[difficulty] })),
];

function ActivityTypeTile({ index }: { index: number }) {
  const { control } = useFormContext<PlaceFormValues>();
  // The value is undefined for the render between the removal of the last entry and the unmounting of its card.
  const type = useWatch({ control, name: `activities.${index}.type` }) ?? EMPTY_ACTIVITY.type;
  return <IconTile {...ACTIVITY_APPEARANCES[type]} />;
}

export function ActivitiesSection() {
  const { device } = useServices();
  const { control } = useFormContext<PlaceFormValues>();
  const fieldArray = useFieldArray({ control, name: 'activities' });
  const addActivity = () => fieldArray.append({ id: device.createUuid(), ...EMPTY_ACTIVITY });

  return (
    <ItemList
      listName="activities"
      hint="Travellers can add each one to their list."
      addControls={<Button label="Add a thing to do" variant="tinted" iconName="add" onPress={addActivity} />}
    >
      {fieldArray.fields.map(({ id }, index) => (
        <ItemCard
          key={id}
          listName="activities"
          index={index}
          fieldArray={fieldArray}
          titleFieldName={`activities.${index}.title`}
          emptyTitle="New thing to do"
          leading={<ActivityTypeTile index={index} />}
        >
          <FormTextField control={control} name={`activities.${index}.title`} label="Title" />
          <FormTextField
            control={control}
            name={`activities.${index}.description`}
            label="Description"
            characterLimit={MAX_PLACE_NOTE_LENGTH}
            multiline
          />
          <SelectField name={`activities.${index}.type`} label="Type" options={ACTIVITY_TYPE_OPTIONS} />
          <FormTextField
            control={control}
            name={`activities.${index}.duration`}
            label="How long it takes"
            placeholder="1 hr 30 min"
            autoCapitalize="none"
          />
          <FormTextField
            control={control}
            name={`activities.${index}.durationLabel`}
            label="Signposted time (optional)"
            placeholder="3 hr return"
            hint="Shown instead of the time above."
            autoCapitalize="none"
          />
          <SelectField
            name={`activities.${index}.difficulty`}
            label="Difficulty"
            options={DIFFICULTY_OPTIONS}
          />
          <LinkField name={`activities.${index}.url`} label="Link (optional)" />
        </ItemCard>
      ))}
    </ItemList>
  );
}
