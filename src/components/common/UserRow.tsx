import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Card } from './Card';

interface UserRowProps {
  user: { displayName: string; avatarUrl?: string | null };
  subtitle: string;
  /** Moves below the text when both do not fit on one line. */
  trailing: ReactNode;
}

export function UserRow({ user, subtitle, trailing }: UserRowProps) {
  return (
    <Card style={styles.card}>
      <Avatar name={user.displayName} url={user.avatarUrl ?? null} size={44} />
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="item" maxFontSizeMultiplier={1.5}>
            {user.displayName}
          </AppText>
          <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        </View>
        <View>{trailing}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.gap },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  text: { maxWidth: '100%' },
});
