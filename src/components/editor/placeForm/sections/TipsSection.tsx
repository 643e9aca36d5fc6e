import { MAX_PLACE_NOTE_LENGTH, type PlaceFormValues } from '@fantail/domain';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useServices } from '../../../../contexts/ServicesContext';
import { Button } from '../../../common/Button';
import { FormTextField } from '../../../common/FormTextField';
import { IconTile } from '../../../common/IconTile';
import { ItemCard } from '../ItemCard';
import { ItemList } from '../ItemList';

export function TipsSection() {
  const { device } = useServices();
  const { control } = useFormContext<PlaceFormValues>();
  const fieldArray = useFieldArray({ control, name: 'tips' });
  const addTip = () => fieldArray.append({ id: device.createUuid(), text: '' });

  return (
    <ItemList
      listName="tips"
      hint="What a local would tell a friend."
      addControls={<Button label="Add a tip" variant="tinted" iconName="add" onPress={addTip} />}
    >
      {fieldArray.fields.map(({ id }, index) => (
        <ItemCard
          key={id}
          listName="tips"
          index={index}
          fieldArray={fieldArray}
          titleFieldName={`tips.${index}.text`}
          emptyTitle="New tip"
          leading={<IconTile iconName="bulb" tone="warning" />}
        >
          <FormTextField
            control={control}
            name={`tips.${index}.text`}
            label="Tip"
            isLabelHidden
            characterLimit={MAX_PLACE_NOTE_LENGTH}
            multiline
          />
        </ItemCard>
      ))}
    </ItemList>
  );
}
