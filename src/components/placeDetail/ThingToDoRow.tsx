import type { ListTarget } from '@fantail/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_LAYOUT, type Tone } from '../../constants/theme';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { BookmarkButton } from '../places/BookmarkButton';

interface ThingToDoRowProps extends PropsWithChildren {
  title: string;
  accessibilityHint: string;
  iconName: IconName;
  tone: Tone;
  listTarget: ListTarget | null;
  menuButton?: ReactNode;
  onPress: () => void;
}

/** `children` is the line of details under the title. */
export function ThingToDoRow({
  title,
  iconName,
  tone,
  listTarget,
  menuButton,
  children,
  ...touchableProps
}: ThingToDoRowProps) {
  return (
    <View style={styles.row}>
      <Touchable aria-label={title} style={styles.content} {...touchableProps}>
        <IconTile iconName={iconName} tone={tone} />
        <View style={styles.text}>
          <AppText variant="item" numberOfLines={3} maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {children}
        </View>
      </Touchable>
      <View style={styles.controls}>
        {listTarget && <BookmarkButton target={listTarget} variant="plain" />}
        {menuButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  content: { ...ROW_LAYOUT, flex: 1, paddingVertical: 11 },
  text: { flex: 1 },
  controls: { alignItems: 'flex-end' },
});
