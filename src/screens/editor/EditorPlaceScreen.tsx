import type { PlaceEdit } from '@fantail/domain';
import { useEffect, useState } from 'react';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Skeleton } from '../../components/common/Skeleton';
import { PlaceForm } from '../../components/editor/placeForm/PlaceForm';
import type { PlaceSectionName } from '../../constants/placeFields';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import type { ScreenProps } from '../../navigation/types';

export function EditorPlaceScreen({ route }: ScreenProps<'EditorPlace'>) {
  const { placeId } = route.params;
  const { catalog, editor } = useServices();
  const showError = useErrorToast();
  const [edit, setEdit] = useState<PlaceEdit | null>(null);
  const [sectionName, setSectionName] = useState<PlaceSectionName>('Basics');

  useEffect(() => {
    editor.openPlaceEdit(placeId, catalog.store.getState().catalog.places).then(setEdit, showError);
  }, [catalog, editor, placeId, showError]);

  if (!edit) {
    return (
      <Screen>
        <ScreenHeader title="Edit place" backKind="close" />
        <ScrollContent>
          <Skeleton heights={[44, 76, 76, 160]} accessibilityLabel="Loading the place" />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen>
      <PlaceForm
        key={edit.editId}
        initialEdit={edit}
        sectionName={sectionName}
        onSelectSection={setSectionName}
        onReplace={setEdit}
      />
    </Screen>
  );
}
