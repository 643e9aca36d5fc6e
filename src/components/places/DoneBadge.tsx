import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function DoneBadge({ title }: { title: string }) {
  return (
    <View accessible aria-label={`${title} is checked off`} style={useStyles().badge}>
      <Icon name="checkmark-circle" size={14} color="success" />
      <AppText variant="pill" maxFontSizeMultiplier={1.4}>
        Done
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    margin: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
