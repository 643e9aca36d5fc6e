import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  iconName?: IconName;
  tone?: Tone;
  picture?: ReactNode;
}

/** An empty, error or signed-out state. `children` are the actions that the user can take next. */
export function EmptyState({ title, message, iconName, tone, picture, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {iconName ? <IconTile iconName={iconName} tone={tone} size={76} /> : picture}
      </View>
      <AppText role="heading" variant="section" isCentered style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" isCentered style={styles.text}>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 8, padding: SPACING.gutter },
  picture: { alignItems: 'center', marginBottom: SPACING.gap },
  text: { alignSelf: 'center', width: '100%', maxWidth: 326 },
  actions: { gap: SPACING.gap, marginTop: SPACING.gap },
});
