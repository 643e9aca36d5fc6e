import type { PlaceFormValues } from '@fantail/domain';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../../../constants/theme';
import type { PlacePhotos } from '../../../../hooks/editor/usePlacePhotos';
import { FieldError } from '../../../common/FieldError';
import { FormTextField } from '../../../common/FormTextField';
import { IconTile } from '../../../common/IconTile';
import { RemotePhoto } from '../../../common/RemotePhoto';
import { LocalPhoto } from '../../../photos/LocalPhoto';
import { PhotoSourceButtons } from '../../../photos/PhotoSourceButtons';
import { IllustrationField } from '../fields/IllustrationField';
import { LinkField } from '../fields/LinkField';
import { ItemCard } from '../ItemCard';
import { ItemList } from '../ItemList';

export function PhotosSection({ placeId, fieldArray, photoInput }: PlacePhotos & { placeId: string }) {
  const { control } = useFormContext<PlaceFormValues>();

  return (
    <>
      <ItemList
        listName="photos"
        hint="The first is the cover. Each needs a credit."
        addControls={<PhotoSourceButtons photoInput={photoInput} />}
      >
        {fieldArray.fields.map(({ id, url, upload }, index) => (
          <ItemCard
            key={id}
            listName="photos"
            index={index}
            fieldArray={fieldArray}
            titleFieldName={`photos.${index}.author`}
            emptyTitle="No credit yet"
            leading={
              <View style={styles.thumbnail}>
                <IconTile iconName="image" size={64} />
                {upload && <LocalPhoto path={upload.path} />}
                {url ? <RemotePhoto url={url} size="card" /> : null}
              </View>
            }
          >
            <FormTextField
              control={control}
              name={`photos.${index}.author`}
              label="Photographer"
              autoCapitalize="words"
              autoCorrect={false}
            />
            <FormTextField
              control={control}
              name={`photos.${index}.licenseName`}
              label="Licence"
              placeholder="CC BY 4.0, or Used with permission"
              autoCorrect={false}
            />
            <LinkField name={`photos.${index}.licenseUrl`} label="Licence link (optional)" />
            <LinkField name={`photos.${index}.sourceUrl`} label="Source link (optional)" />
          </ItemCard>
        ))}
      </ItemList>
      {photoInput.errorMessages.map((message) => (
        <FieldError key={message} message={message} />
      ))}
      <IllustrationField placeId={placeId} />
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { borderRadius: RADII.card, overflow: 'hidden' } });
