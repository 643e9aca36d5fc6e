import { View, type ViewProps } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';

interface ProgressBarProps extends Omit<ViewProps, 'style'> {
  doneCount: number;
  totalCount: number;
  fillColor: string;
}

export function ProgressBar({ doneCount, totalCount, fillColor, ...viewProps }: ProgressBarProps) {
  const styles = useStyles();
  const percent = totalCount > 0 ? (doneCount / totalCount) * 100 : 0;

  return (
    <View style={styles.track} {...viewProps}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.inputBackground },
  fill: { height: 6, borderRadius: RADII.pill },
}));
