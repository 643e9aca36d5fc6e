import { Screen } from '../components/common/Screen';
import { PhotoGallery } from '../components/photoViewer/PhotoGallery';
import { DARK_THEME } from '../constants/theme';
import { ThemeContext } from '../contexts/ThemeContext';
import type { ScreenProps } from '../navigation/types';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { photos, initialIndex } = route.params;

  // The gallery reports a released pull on every frame of its return animation.
  function closeViewer(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ThemeContext value={DARK_THEME}>
      <Screen hasLightStatusBar>
        <PhotoGallery initialPhotos={photos} initialIndex={initialIndex} onDismiss={closeViewer} />
      </Screen>
    </ThemeContext>
  );
}
