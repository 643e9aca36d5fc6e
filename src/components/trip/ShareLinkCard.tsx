import { View } from 'react-native';
import { RADII, ROW_LAYOUT, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { ShareLink } from '../../hooks/trips/useShareLink';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { RowText } from '../common/RowText';

export function ShareLinkCard({ link: { url, isReplacing, copyLink, shareLink } }: { link: ShareLink }) {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.header}>
        <Icon name="link" />
        <RowText title="Your private link" subtitle="Anyone who has it can follow. No app needed." />
      </View>
      <View style={styles.url}>
        <AppText variant="secondary" numberOfLines={1} ellipsizeMode="middle" maxFontSizeMultiplier={1.4}>
          {isReplacing ? 'Making a new link…' : url}
        </AppText>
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

const useStyles = createThemedStyles(({ colors }) => ({
  header: ROW_LAYOUT,
  url: {
    paddingHorizontal: SPACING.gap,
    paddingVertical: 9,
    borderRadius: RADII.tile,
    backgroundColor: colors.inputBackground,
  },
}));
