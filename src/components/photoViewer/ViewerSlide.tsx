import { useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { RemotePhoto } from '../common/RemotePhoto';

interface ViewerSlideProps {
  url: string;
  hasFailed: boolean;
  onError: () => void;
}

/** Takes the fitted size of its photo, from which the gallery derives its pan limits. */
export function ViewerSlide({ url, hasFailed, onError }: ViewerSlideProps) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  if (hasFailed) {
    return (
      <View style={[styles.slide, styles.message, { width }]}>
        <Icon name="image-outline" size={44} color="textSecondary" />
        <AppText variant="item" isCentered>
          Couldn’t load this photo
        </AppText>
        <AppText variant="secondary" color="textSecondary" isCentered>
          Check your signal and try again.
        </AppText>
      </View>
    );
  }

  return (
    <View style={[styles.slide, fitContainer(aspectRatio ?? width / height, { width, height })]}>
      {aspectRatio === null && (
        <ActivityIndicator accessible role="progressbar" aria-label="Loading photo" color={colors.text} />
      )}
      <RemotePhoto
        url={url}
        size="full"
        contentFit="contain"
        isZoomable
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { alignItems: 'center', justifyContent: 'center' },
  message: { gap: 6, padding: SPACING.section },
});
