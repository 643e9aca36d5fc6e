import type { ActivityType, PhotoCredit } from '@fantail/domain';
import { ArticleScreen } from '../../screens/ArticleScreen';
import { PhotoViewerScreen } from '../../screens/PhotoViewerScreen';
import { PlaceDetailScreen } from '../../screens/PlaceDetailScreen';
import { SearchScreen } from '../../screens/SearchScreen';
import { PANNABLE_SCREEN_OPTIONS, Stack } from '../Stack';

export interface ViewerPhoto {
  url: string;
  credit?: PhotoCredit;
  /** Shown when there is no credit, for example the author of a community photo. */
  caption?: string;
}

interface SearchParams {
  categoryId?: string;
  region?: string;
  /** Opens the Things to do segment. */
  activityType?: ActivityType;
  isSortedByDistance?: boolean;
  shouldFocusQuery?: boolean;
}

export type GuideRoutes = {
  Search: SearchParams | undefined;
  PlaceDetail: { placeId: string; activityId?: string };
  PhotoViewer: { photos: ViewerPhoto[]; initialIndex: number };
  Article: { url: string; title: string };
};

export const guideScreens = (
  <>
    <Stack.Screen name="Search" getComponent={() => SearchScreen} />
    <Stack.Screen
      name="PlaceDetail"
      getComponent={() => PlaceDetailScreen}
      getId={({ params }) => params.placeId}
      options={PANNABLE_SCREEN_OPTIONS}
    />
    <Stack.Screen
      name="PhotoViewer"
      getComponent={() => PhotoViewerScreen}
      options={{ animation: 'fade', animationDuration: 250, gestureEnabled: false }}
    />
    <Stack.Screen name="Article" getComponent={() => ArticleScreen} getId={({ params }) => params.url} />
  </>
);
