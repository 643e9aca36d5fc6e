import type { PlaceFormValues } from '@fantail/domain';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useServices } from '../../../../contexts/ServicesContext';
import { Button } from '../../../common/Button';
import { FormTextField } from '../../../common/FormTextField';
import { IconTile } from '../../../common/IconTile';
import { LinkField } from '../fields/LinkField';
import { ItemCard } from '../ItemCard';
import { ItemList } from '../ItemList';

export function ArticlesSection() {
  const { device } = useServices();
  const { control } = useFormContext<PlaceFormValues>();
  const fieldArray = useFieldArray({ control, name: 'articles' });
  const addArticle = () => fieldArray.append({ id: device.createUuid(), title: '', url: '', source: '' });

  return (
    <ItemList
      listName="articles"
      hint="Further reading that opens inside the app."
      addControls={<Button label="Add an article" variant="tinted" iconName="add" onPress={addArticle} />}
    >
      {fieldArray.fields.map(({ id }, index) => (
        <ItemCard
          key={id}
          listName="articles"
          index={index}
          fieldArray={fieldArray}
          titleFieldName={`articles.${index}.title`}
          emptyTitle="New article"
          leading={<IconTile iconName="newspaper" tone="info" />}
        >
          <FormTextField control={control} name={`articles.${index}.title`} label="Title" />
          <LinkField name={`articles.${index}.url`} label="Link" />
          <FormTextField
            control={control}
            name={`articles.${index}.source`}
            label="Publisher"
            placeholder="Department of Conservation"
            autoCapitalize="words"
          />
        </ItemCard>
      ))}
    </ItemList>
  );
}
