import type { Category, Coordinates, Place } from '@fantail/domain';
import { EditorGate } from '../../components/editor/EditorGate';
import type { CoordinatesFieldName } from '../../constants/placeFields';
import { EditorCategoriesScreen } from '../../screens/editor/EditorCategoriesScreen';
import { EditorCategoryScreen } from '../../screens/editor/EditorCategoryScreen';
import { EditorGrantScreen } from '../../screens/editor/EditorGrantScreen';
import { EditorIllustrationScreen } from '../../screens/editor/EditorIllustrationScreen';
import { EditorLocationScreen } from '../../screens/editor/EditorLocationScreen';
import { EditorOverviewScreen } from '../../screens/editor/EditorOverviewScreen';
import { EditorPlaceScreen } from '../../screens/editor/EditorPlaceScreen';
import { EditorPlacesScreen } from '../../screens/editor/EditorPlacesScreen';
import { EditorPreviewScreen } from '../../screens/editor/EditorPreviewScreen';
import { EditorReportsScreen } from '../../screens/editor/EditorReportsScreen';
import { EditorTeamScreen } from '../../screens/editor/EditorTeamScreen';
import { FORM_SCREEN_OPTIONS, PANNABLE_SCREEN_OPTIONS, Stack } from '../Stack';

export type EditorRoutes = {
  EditorOverview: undefined;
  EditorPlaces: { status: Place['status'] | 'all' };
  EditorPlace: {
    placeId: string;
    pickedField?: { name: CoordinatesFieldName | 'illustrationId'; value: string | null };
  };
  EditorLocation: { placeId: string; fieldName: CoordinatesFieldName; coordinates: Coordinates | null };
  EditorIllustration: { placeId: string };
  EditorPreview: { place: Place };
  EditorCategories: undefined;
  EditorCategory: { category: Category | null };
  EditorReports: undefined;
  EditorTeam: undefined;
  EditorGrant: undefined;
};

export const editorScreens = (
  <Stack.Group screenLayout={({ children }) => <EditorGate>{children}</EditorGate>}>
    <Stack.Screen name="EditorOverview" getComponent={() => EditorOverviewScreen} />
    <Stack.Screen name="EditorPlaces" getComponent={() => EditorPlacesScreen} />
    <Stack.Screen name="EditorPlace" getComponent={() => EditorPlaceScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen
      name="EditorLocation"
      getComponent={() => EditorLocationScreen}
      options={{ ...FORM_SCREEN_OPTIONS, gestureEnabled: false }}
    />
    <Stack.Screen
      name="EditorIllustration"
      getComponent={() => EditorIllustrationScreen}
      options={FORM_SCREEN_OPTIONS}
    />
    <Stack.Screen
      name="EditorPreview"
      getComponent={() => EditorPreviewScreen}
      options={PANNABLE_SCREEN_OPTIONS}
    />
    <Stack.Screen name="EditorCategories" getComponent={() => EditorCategoriesScreen} />
    <Stack.Screen
      name="EditorCategory"
      getComponent={() => EditorCategoryScreen}
      options={FORM_SCREEN_OPTIONS}
    />
    <Stack.Screen name="EditorReports" getComponent={() => EditorReportsScreen} />
    <Stack.Screen name="EditorTeam" getComponent={() => EditorTeamScreen} />
    <Stack.Screen name="EditorGrant" getComponent={() => EditorGrantScreen} options={FORM_SCREEN_OPTIONS} />
  </Stack.Group>
);
