import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { APP_ICON_SIZE, AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { Screen } from '../common/Screen';
import { Scrim } from '../common/Scrim';
import { Illustration } from '../places/Illustration';

const MIN_PICTURE_HEIGHT = 124;
const TOP_BAR_HEIGHT = SIZES.touchTarget + 8;
/** Keeps the focused field's error and the button below it above the keyboard. */
const KEYBOARD_CLEARANCE = SIZES.button + 76;

interface SignInLayoutProps extends PropsWithChildren {
  title: string;
  message: string;
  illustrationId?: string;
  backKind?: 'back' | 'close';
}

/** A sheet under a picture that takes the remaining height. */
export function SignInLayout({
  title,
  message,
  illustrationId = 'milford-sound',
  backKind = 'close',
  children,
}: SignInLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [sheetTop, setSheetTop] = useState(Infinity);
  const [isPictureHidden, setIsPictureHidden] = useState(false);
  const [isIconHidden, setIsIconHidden] = useState(false);
  const topBarHeight = insets.top + TOP_BAR_HEIGHT;

  function updateTopBar(scrollOffset: number): void {
    const distanceToSheet = sheetTop - scrollOffset - topBarHeight;
    setIsIconHidden(distanceToSheet < APP_ICON_SIZE / 2);
    setIsPictureHidden(distanceToSheet <= 0);
  }

  return (
    <Screen hasLightStatusBar={!isPictureHidden}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => updateTopBar(nativeEvent.contentOffset.y)}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.picture, { minHeight: insets.top + MIN_PICTURE_HEIGHT }]}>
          <Illustration illustrationId={illustrationId} />
          <Scrim edge="top" height={topBarHeight} />
        </View>
        <View
          onLayout={({ nativeEvent }) => setSheetTop(nativeEvent.layout.y)}
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, SPACING.gutter) }]}
        >
          <AppIcon style={[styles.appIcon, isIconHidden && styles.hidden]} />
          <View style={styles.heading}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <View style={[styles.topBar, { height: topBarHeight }, isPictureHidden && styles.opaqueTopBar]}>
        <BackButton kind={backKind} variant={isPictureHidden ? 'filled' : 'overlay'} />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  picture: { flexGrow: 1, marginBottom: -RADII.photo },
  sheet: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.section,
    borderTopLeftRadius: RADII.photo,
    borderTopRightRadius: RADII.photo,
    backgroundColor: colors.surface,
  },
  appIcon: { marginTop: -APP_ICON_SIZE / 2 },
  hidden: { opacity: 0 },
  heading: { gap: 2 },
  topBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: 14,
    paddingBottom: 4,
    pointerEvents: 'box-none',
  },
  opaqueTopBar: { backgroundColor: colors.surface, pointerEvents: 'auto' },
}));
