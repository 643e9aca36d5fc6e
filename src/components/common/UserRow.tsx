import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { RowText } from './RowText';

interface UserRowProps {
  user: { displayName: string; avatarUrl?: string | null };
  subtitle: string;
  trailing: ReactNode;
}

export function UserRow({ user, subtitle, trailing }: UserRowProps) {
  return (
    <Card style={styles.card}>
      <Avatar name={user.displayName} url={user.avatarUrl ?? null} size={44} />
      <RowText title={user.displayName} subtitle={subtitle} maxFontSizeMultiplier={1.5} />
      <View>{trailing}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.gap },
});
