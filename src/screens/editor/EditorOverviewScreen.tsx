import { countPostsAwaitingReview } from '@fantail/domain';
import { MenuRow } from '../../components/common/MenuRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeader } from '../../components/common/SectionHeader';
import { OverviewCounts } from '../../components/editor/overview/OverviewCounts';
import { UnsavedPlaces } from '../../components/editor/overview/UnsavedPlaces';
import { NewPlaceButton } from '../../components/editor/places/NewPlaceButton';
import { RefreshButton } from '../../components/editor/RefreshButton';
import { RefreshNotice } from '../../components/editor/RefreshNotice';
import { useFetchedValue } from '../../hooks/common/useFetchedValue';
import { useEditorPlaces } from '../../hooks/editor/useEditorCatalog';
import { useEditorQueries } from '../../hooks/editor/useEditorQueries';
import type { ScreenProps } from '../../navigation/types';

export function EditorOverviewScreen({ navigation }: ScreenProps<'EditorOverview'>) {
  const { places, drafts } = useEditorPlaces();
  const queue = useFetchedValue(useEditorQueries().moderationQueue);
  const draftCount = places.filter((place) => place.status === 'draft').length;

  return (
    <Screen>
      <ScreenHeader
        title="Editor mode"
        subtitle="Look after the guide"
        trailing={<RefreshButton requests={[drafts, queue]} />}
      />
      <ScrollContent>
        <OverviewCounts
          publishedCount={places.length - draftCount}
          draftCount={drafts.value && draftCount}
          reportedPostCount={queue.value && countPostsAwaitingReview(queue.value)}
        />
        <RefreshNotice requests={[drafts, queue]} />
        <UnsavedPlaces places={places} />
        <SectionHeader iconName="book" title="The guide" />
        <RowGroup>
          <MenuRow
            title="Places"
            subtitle="Text, photos, things to do and articles"
            iconName="location"
            tone="success"
            onPress={() => navigation.navigate('EditorPlaces', { status: 'all' })}
          />
          <MenuRow
            title="Categories"
            subtitle="Names, colours, icons and order"
            iconName="pricetags"
            tone="violet"
            onPress={() => navigation.navigate('EditorCategories')}
          />
        </RowGroup>
        <SectionHeader iconName="people" title="People" />
        <RowGroup>
          <MenuRow
            title="Reported posts"
            subtitle="Restore, hide or suspend"
            iconName="flag"
            onPress={() => navigation.navigate('EditorReports')}
          />
          <MenuRow
            title="Editors"
            subtitle="Who can change the guide"
            iconName="key"
            tone="info"
            onPress={() => navigation.navigate('EditorTeam')}
          />
        </RowGroup>
      </ScrollContent>
      <NewPlaceButton />
    </Screen>
  );
}
