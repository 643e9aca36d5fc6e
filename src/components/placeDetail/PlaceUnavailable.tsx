import { useNavigation } from '@react-navigation/native';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useListActions } from '../../hooks/list/useListActions';
import { useListItem } from '../../hooks/list/useListItems';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { IllustrationStack } from '../places/IllustrationStack';

/** The state of a place that is unpublished, deleted or not yet synchronized to this device. */
export function PlaceUnavailable({ listItemId }: { listItemId: string }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const listItem = useListItem(listItemId);
  const { removeFromList } = useListActions();
  return (
    <Screen>
      <ScreenHeader title="Place not found" subtitle={listItem?.title} />
      <ScrollContent>
        <EmptyState
          picture={<IllustrationStack illustrationIds={['cathedral-cove', 'milford-sound', 'lake-tekapo']} />}
          title="This place isn’t in the guide"
          message={
            isOnline
              ? 'It may have been removed, or the link may be wrong. There’s plenty more to see.'
              : 'It may have been removed. If it’s new, it will appear here once you have signal.'
          }
        >
          <Button
            label="Browse places"
            iconName="search"
            onPress={() => navigation.navigate('Search', undefined, { pop: true })}
          />
          {listItem && (
            <Button label="Remove from My List" variant="tinted" onPress={() => removeFromList(listItem)} />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
