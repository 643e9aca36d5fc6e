import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text } from 'react-native';
import { AppText } from '../common/AppText';

export function TermsNote() {
  const navigation = useNavigation();
  return (
    <AppText variant="secondary" color="textSecondary" isCentered style={styles.note}>
      By continuing you accept the{' '}
      <Text
        role="link"
        style={styles.link}
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      >
        Terms
      </Text>{' '}
      and{' '}
      <Text
        role="link"
        style={styles.link}
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      >
        Privacy&nbsp;Policy
      </Text>
      .
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { fontSize: 12, lineHeight: 22 },
  link: { textDecorationLine: 'underline' },
});
