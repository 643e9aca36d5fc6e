import { PlaceDetailView } from '../../components/placeDetail/PlaceDetailView';
import type { ScreenProps } from '../../navigation/types';

export function EditorPreviewScreen({ route }: ScreenProps<'EditorPreview'>) {
  return <PlaceDetailView place={route.params.place} isPreview />;
}
