import { isItemInCatalog, listNoteField, MAX_LIST_NOTE_LENGTH, type ListItem } from '@fantail/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { object } from 'yup';
import { useServices } from '../../contexts/ServicesContext';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useOpenPlace } from '../../hooks/catalog/useOpenPlace';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useUnsavedChangesGuard } from '../../hooks/common/useUnsavedChangesGuard';
import { useListActions } from '../../hooks/list/useListActions';
import { Button } from '../common/Button';
import { FormContent } from '../common/FormContent';
import { FormTextField } from '../common/FormTextField';
import { Notice } from '../common/Notice';
import { PictureCard } from '../places/PictureCard';
import { ListItemOptions } from './ListItemOptions';

const noteFormSchema = object({ note: listNoteField });

export function ListItemForm({ item }: { item: ListItem }) {
  const { list } = useServices();
  const catalog = useCatalog();
  const openPlace = useOpenPlace();
  const showError = useErrorToast();
  const { removeFromList } = useListActions();
  // On a short phone this keeps the top of the options in view.
  const pictureHeight = useWindowDimensions().height / 4;
  const [initialNote] = useState(item.note);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(noteFormSchema),
    defaultValues: { note: initialNote },
  });
  const closeScreen = useUnsavedChangesGuard(formState.isDirty);
  const place = catalog.placesById.get(item.placeId);

  async function saveNote({ note }: { note: string }): Promise<void> {
    if (formState.isDirty) await list.setNote(item.id, note, initialNote);
    closeScreen();
  }

  // The note is saved first, so that Undo restores the item with it.
  async function removeItem(values: { note: string }): Promise<void> {
    await saveNote(values);
    removeFromList(item);
  }

  return (
    <FormContent
      footer={<Button label="Save" onPress={() => void handleSubmit(saveNote)().catch(showError)} />}
    >
      {!isItemInCatalog(item, catalog) && (
        <Notice
          title="No longer in the guide"
          message="It stays on your list for as long as you want it there."
        />
      )}
      {place && (
        <PictureCard
          place={place}
          title={item.activityId === null ? place.name : item.title}
          subtitle={item.activityId === null ? place.region : place.name}
          pillLabel="View place"
          pillIconName="arrow-forward"
          onPress={() => openPlace(place.id, item.activityId ?? undefined)}
          style={{ height: pictureHeight }}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Your note"
        placeholder="Go at low tide, book the early boat…"
        hint="Only you can see this."
        characterLimit={MAX_LIST_NOTE_LENGTH}
        multiline
      />
      <ListItemOptions item={item} onRemove={() => void handleSubmit(removeItem)().catch(showError)} />
    </FormContent>
  );
}
