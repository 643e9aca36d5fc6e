import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { HeaderSurface } from '../common/HeaderSurface';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

interface ArticleHeaderProps {
  title: string;
  /** An https URL. */
  pageUrl: string;
  onOpenInBrowser: () => void;
}

export function ArticleHeader({ title, pageUrl, onOpenInBrowser }: ArticleHeaderProps) {
  const [, , host] = pageUrl.split(/[/?#]/);
  return (
    <HeaderSurface style={styles.header}>
      <BackButton />
      <View style={styles.text}>
        <AppText role="heading" variant="item" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <View style={styles.origin}>
          <Icon name="lock-closed" size={12} color="textSecondary" />
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="head"
            maxFontSizeMultiplier={1.4}
            style={styles.text}
          >
            {host}
          </AppText>
        </View>
      </View>
      <IconButton iconName="open-outline" accessibilityLabel="Open in browser" onPress={onOpenInBrowser} />
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  origin: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
