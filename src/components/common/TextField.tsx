import { useState, type Ref } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, RADII, SIZES, SPACING } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

const MAX_FONT_SCALE = 2;
const THREE_LINE_HEIGHT = 72;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<TextInput>;
  label: string;
  isLabelHidden?: boolean;
  iconName?: IconName;
  hint?: string;
  errorMessage?: string;
  /** Shows a character count. Longer text is kept, so that validation can name the limit. */
  characterLimit?: number;
}

export function TextField({
  label,
  isLabelHidden,
  iconName,
  hint,
  errorMessage,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  // A short screen has a shorter field, which leaves room for the error below it.
  const multilineHeight = Math.max(height * 0.14, THREE_LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE));
  const characterCount = inputProps.value?.trim().length ?? 0;
  const hasFooter = Boolean(errorMessage ?? hint ?? characterLimit);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={styles.inputFrame}>
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            iconName && styles.inputWithIcon,
            inputProps.multiline && [styles.multilineInput, { minHeight: multilineHeight }],
            isFocused && styles.focusedInput,
            errorMessage !== undefined && styles.invalidInput,
            style,
          ]}
          {...inputProps}
        />
        {iconName && (
          <View style={styles.icon}>
            <Icon name={iconName} color="textSecondary" />
          </View>
        )}
      </View>
      {hasFooter && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {errorMessage ? (
              <FieldError message={errorMessage} />
            ) : (
              <AppText variant="secondary" color="textSecondary">
                {hint}
              </AppText>
            )}
          </View>
          {characterLimit !== undefined && (
            <AppText
              variant="secondary"
              maxFontSizeMultiplier={1.4}
              color={characterCount > characterLimit ? 'error' : 'textSecondary'}
            >
              {characterCount} / {characterLimit}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: SIZES.button,
    paddingHorizontal: 14,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
    color: colors.text,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 15,
  },
  inputFrame: { justifyContent: 'center' },
  inputWithIcon: { paddingLeft: 44 },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  multilineInput: { maxHeight: 240, paddingTop: SPACING.gap, textAlignVertical: 'top' },
  // The primary colour is too close to the error colour to mark focus.
  focusedInput: { borderColor: colors.text, backgroundColor: colors.surface },
  invalidInput: { borderColor: colors.error, backgroundColor: colors.surface },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  message: { flex: 1 },
}));
