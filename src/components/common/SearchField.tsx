import { TextInput, View } from 'react-native';
import { FONT_FAMILIES, RADII } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChangeText, placeholder, autoFocus }: SearchFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.5}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          iconName="close-circle"
          accessibilityLabel="Clear search"
          variant="plain"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADII.control,
    backgroundColor: colors.inputBackground,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 10,
    color: colors.text,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 15,
  },
}));
