import { formatNewZealandDate, formatNewZealandTime, type Place } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useStoredValue } from '../../../hooks/common/useStoredValue';
import { useEditorQueries } from '../../../hooks/editor/useEditorQueries';
import { SectionHeader } from '../../common/SectionHeader';
import { PlaceRow } from '../../places/PlaceRow';

/** Lists the place forms whose changes are only on this phone. */
export function UnsavedPlaces({ places }: { places: Place[] }) {
  const navigation = useNavigation();
  const edits = useStoredValue(useEditorQueries().placeEdits);
  if (!edits?.length) return null;

  return (
    <>
      <SectionHeader
        iconName="create"
        title="Unsaved changes"
        subtitle="Only on this phone until you save them"
      />
      {edits.map(({ placeId, values, revision }) => {
        const changeTime = new Date(revision);
        return (
          <PlaceRow
            key={placeId}
            place={places.find(({ id }) => id === placeId)}
            title={values.name.trim() || 'New place'}
            details={[`Edited ${formatNewZealandDate(changeTime)}, ${formatNewZealandTime(changeTime)}`]}
            onPress={() => navigation.navigate('EditorPlace', { placeId })}
          />
        );
      })}
    </>
  );
}
