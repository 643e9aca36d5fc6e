import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SIZES, type ColorName } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  url: string;
  color?: ColorName;
}

/** Small underlined text that opens `url` in the in-app web view, as in a credit or a licence notice. */
export function TextLink({ label, url, color = 'textSecondary' }: TextLinkProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => navigation.navigate('Article', { url, title: label })}
      style={styles.target}
    >
      <AppText variant="secondary" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
