import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { ShareLink } from '../../hooks/trips/useShareLink';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

export function ShareLinkCard({ link: { isReplacing, copyLink, shareLink } }: { link: ShareLink }) {
  return (
    <Card>
      <View style={styles.header}>
        <Icon name="link" />
        <View style={styles.text}>
          <AppText variant="item">Your private link</AppText>
          <AppText variant="secondary" color="textSecondary">
            {isReplacing ? 'Making a new link…' : 'Anyone who has it can follow. No app needed.'}
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <Button
          label="Copy"
          accessibilityLabel="Copy link"
          iconName="copy-outline"
          variant="tinted"
          isDisabled={isReplacing}
          onPress={copyLink}
        />
        <Button label="Share link" iconName="share-outline" isDisabled={isReplacing} onPress={shareLink} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
