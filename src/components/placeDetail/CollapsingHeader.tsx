import { View } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DURATIONS_MS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { IconButton } from '../common/IconButton';

/** The height of the header below the status bar. */
export const COLLAPSED_HEADER_HEIGHT = 56;

const OPACITY_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'opacity',
  transitionDuration: DURATIONS_MS.fast,
};

interface CollapsingHeaderProps {
  title: string;
  /** False while the header is transparent over the picture. */
  isCollapsed: boolean;
  onShare?: () => void;
}

export function CollapsingHeader({ title, isCollapsed, onShare }: CollapsingHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fadeStyle = { ...OPACITY_TRANSITION, opacity: isCollapsed ? 1 : 0 };
  const buttonVariant = isCollapsed ? 'filled' : 'overlay';
  return (
    <View
      style={[
        styles.header,
        !isCollapsed && styles.transparentHeader,
        { height: insets.top + COLLAPSED_HEADER_HEIGHT, paddingTop: insets.top },
      ]}
    >
      <Animated.View style={[styles.surface, fadeStyle]} />
      <BackButton variant={buttonVariant} />
      <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
        <AppText variant="item" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.titleText}>
          {title}
        </AppText>
      </Animated.View>
      {onShare && (
        <IconButton
          iconName="share-outline"
          accessibilityLabel="Share this place"
          variant={buttonVariant}
          onPress={onShare}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.gutter - 2,
  },
  transparentHeader: { pointerEvents: 'box-none' },
  surface: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  title: { flex: 1, pointerEvents: 'none' },
  titleText: { fontSize: 16 },
}));
