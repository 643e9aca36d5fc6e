import { createPlaceTarget } from '@fantail/domain';
import { AppText } from '../components/common/AppText';
import { BottomBar } from '../components/common/BottomBar';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { ListButtons } from '../components/myList/ListButtons';
import { usePlace } from '../hooks/catalog/useCatalog';
import type { ScreenProps } from '../navigation/types';

// SCAFFOLD
export function PlaceDetailScreen({ route }: ScreenProps<'PlaceDetail'>) {
  const place = usePlace(route.params.placeId);
  if (!place) return null;
  return (
    <Screen>
      <ScreenHeader title={place.name} />
      <ScrollContent>
        <AppText>{place.description}</AppText>
      </ScrollContent>
      <BottomBar>
        <ListButtons target={createPlaceTarget(place)} />
      </BottomBar>
    </Screen>
  );
}
