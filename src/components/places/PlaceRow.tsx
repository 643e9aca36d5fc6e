import type { Place } from '@fantail/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ROW_LAYOUT } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable, type TouchableProps } from '../common/Touchable';
import { PlaceThumbnail } from './PlaceThumbnail';

interface PlaceRowProps extends Omit<TouchableProps, 'children'> {
  place: Place | undefined;
  title: string;
  /** One line of secondary text each. Empty strings are left out. */
  details: string[];
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card with a place's thumbnail and text. `trailing` controls are outside the pressable area. */
export function PlaceRow({ place, title, details, trailing, style, ...touchableProps }: PlaceRowProps) {
  const detailLines = details.filter(Boolean);
  return (
    <Card style={[styles.card, style]}>
      <Touchable
        role="link"
        aria-label={title}
        accessibilityHint={detailLines.join('. ')}
        style={styles.content}
        {...touchableProps}
      >
        <PlaceThumbnail place={place} />
        <View style={styles.text}>
          <AppText variant="item" numberOfLines={3} maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {detailLines.map((line, index) => (
            <AppText
              key={index}
              variant="secondary"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {line}
            </AppText>
          ))}
        </View>
      </Touchable>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: 4 },
  content: { ...ROW_LAYOUT, flex: 1, padding: 10, paddingRight: 0 },
  text: { flex: 1 },
});
