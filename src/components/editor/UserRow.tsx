import type { UserSummary } from '@fantail/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';

interface UserRowProps {
  user: UserSummary;
  subtitle: string;
  trailing: ReactNode;
}

export function UserRow({ user, subtitle, trailing }: UserRowProps) {
  return (
    <Card style={styles.card}>
      <Avatar name={user.displayName} url={user.avatarUrl} size={44} />
      <View style={styles.text}>
        <AppText variant="item" maxFontSizeMultiplier={1.5}>
          {user.displayName}
        </AppText>
        <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {subtitle}
        </AppText>
      </View>
      <View>{trailing}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.gap },
  text: { flex: 1 },
});
