import { Screen } from '../components/common/Screen';
import { PhotoGallery } from '../components/photoViewer/PhotoGallery';
import { DARK_THEME } from '../constants/theme';
import { ThemeContext } from '../contexts/ThemeContext';
import { useCloseScreen } from '../hooks/common/useCloseScreen';
import type { ScreenProps } from '../navigation/types';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { photos, initialIndex } = route.params;

  // The gallery reports a released pull on every frame of its return animation.
  const closeScreen = useCloseScreen();

  return (
    <ThemeContext value={DARK_THEME}>
      <Screen hasLightStatusBar>
        <PhotoGallery initialPhotos={photos} initialIndex={initialIndex} onDismiss={closeScreen} />
      </Screen>
    </ThemeContext>
  );
}
