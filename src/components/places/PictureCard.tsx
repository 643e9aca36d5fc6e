import type { ListTarget, Place } from '@fantail/domain';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '../../constants/theme';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Scrim } from '../common/Scrim';
import { Touchable } from '../common/Touchable';
import { BookmarkButton } from './BookmarkButton';
import { PlacePicture } from './PlacePicture';

const PICTURE_CARD_HEIGHT = 204;

interface PictureCardProps {
  place: Place;
  title: string;
  subtitle?: string;
  pillLabel: string;
  pillIconName: IconName;
  /** Adds a bookmark button for this target. */
  listTarget?: ListTarget;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PictureCard({
  place,
  title,
  subtitle,
  pillLabel,
  pillIconName,
  listTarget,
  onPress,
  style,
}: PictureCardProps) {
  return (
    <View style={[styles.card, style]}>
      <Touchable
        role="link"
        aria-label={`${title}, ${pillLabel}`}
        accessibilityHint={subtitle}
        onPress={onPress}
        style={styles.fill}
      >
        <PlacePicture place={place} style={styles.picture}>
          <View style={styles.caption}>
            <Scrim height="100%" />
            <View>
              <AppText
                variant="item"
                color="onAccent"
                numberOfLines={3}
                maxFontSizeMultiplier={1.3}
                style={styles.text}
              >
                {title}
              </AppText>
              {subtitle ? (
                <AppText
                  variant="secondary"
                  color="onAccent"
                  numberOfLines={3}
                  maxFontSizeMultiplier={1.2}
                  style={styles.text}
                >
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <Pill
              tone="overlay"
              iconName={pillIconName}
              label={pillLabel}
              numberOfLines={/[ -]/.test(pillLabel) ? 2 : 1}
            />
          </View>
        </PlacePicture>
      </Touchable>
      {listTarget && (
        <View style={styles.bookmark}>
          <BookmarkButton target={listTarget} variant="overlay" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { height: PICTURE_CARD_HEIGHT },
  fill: { flex: 1 },
  picture: { flex: 1, justifyContent: 'flex-end', borderRadius: RADII.photo },
  // The scrim fills the caption, so it grows with the number of text lines.
  caption: { gap: 6, padding: 13, paddingRight: 6, paddingTop: 62 },
  text: {
    textShadowColor: 'rgba(0, 0, 0, 0.5)',
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 4,
  },
  bookmark: { position: 'absolute', top: 5, right: 5, pointerEvents: 'box-none' },
});
