import { SIZES } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Pill, type PillProps } from '../common/Pill';
import { Touchable } from '../common/Touchable';

interface MapPillButtonProps extends Pick<PillProps, 'label' | 'iconName' | 'trailingIconName'> {
  onPress: () => void;
}

/** A pill with an opaque background, which keeps its contrast over any part of a map. */
export function MapPillButton({ onPress, ...pillProps }: MapPillButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={pillProps.label} onPress={() => onPress()} style={styles.target}>
      <Pill {...pillProps} tone="overlay" style={styles.pill} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pill: { backgroundColor: colors.toast },
}));
