import type { RoutePlan } from '@fantail/domain';
import { StyleSheet } from 'react-native';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useOpenPlace } from '../../hooks/catalog/useOpenPlace';
import { useListItems } from '../../hooks/list/useListItems';
import type { RoutePlanInput } from '../../hooks/routePlan/useRoutePlanOptions';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { SectionHeader } from '../common/SectionHeader';
import { PlaceRow } from '../places/PlaceRow';

/** Accounts for every To Do item that is not on the route. */
export function OmittedStops({ plan, input }: { plan: RoutePlan; input: RoutePlanInput }) {
  const { placesById } = useCatalog();
  const openPlace = useOpenPlace();
  const unpublishedItems = useListItems().todoItems.filter((item) => !placesById.has(item.placeId));
  const excludedStops = input.stops.filter(({ placeId }) => input.options.excludedPlaceIds.includes(placeId));
  const omittedStops = [...plan.unreachableStops, ...excludedStops];
  if (omittedStops.length === 0 && unpublishedItems.length === 0) return null;

  return (
    <>
      <SectionHeader title="Not in this plan" iconName="remove-circle" />
      {omittedStops.map((stop) => {
        const isExcluded = excludedStops.includes(stop);
        return (
          <PlaceRow
            key={stop.placeId}
            place={placesById.get(stop.placeId)}
            title={stop.name}
            details={[isExcluded ? 'Left out by you' : 'No road or ferry in our map']}
            onPress={() => openPlace(stop.placeId)}
            trailing={
              isExcluded && (
                <PillButton
                  label="Add back"
                  accessibilityLabel={`Add back ${stop.name}`}
                  iconName="add"
                  style={styles.addButton}
                  onPress={() => input.setStopExcluded(stop.placeId, false)}
                />
              )
            }
          />
        );
      })}
      {unpublishedItems.length > 0 && (
        <Notice
          tone="neutral"
          title="No longer in the guide"
          message={unpublishedItems.map((item) => item.title).join(', ')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ addButton: { marginRight: 8 } });
