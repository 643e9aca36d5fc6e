import type { PlaceFormValues } from '@fantail/domain';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch, type FieldPathByValue } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ROW_LAYOUT, SIZES } from '../../../constants/theme';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { PillButton } from '../../common/PillButton';
import { Touchable } from '../../common/Touchable';
import { MoveButtons } from '../MoveButtons';

const ITEM_NOUNS = { photos: 'Photo', tips: 'Tip', activities: 'Thing to do', articles: 'Article' };

interface ItemCardProps extends PropsWithChildren {
  listName: keyof typeof ITEM_NOUNS;
  index: number;
  fieldArray: {
    fields: unknown[];
    move(index: number, targetIndex: number): void;
    remove(index: number): void;
  };
  /** The field whose value the card shows as its title. The card starts expanded when that value is empty. */
  titleFieldName: FieldPathByValue<PlaceFormValues, string>;
  emptyTitle: string;
  leading: ReactNode;
}

/** One entry of a list in the place form. It expands to its fields and its move and remove buttons. */
export function ItemCard({
  listName,
  index,
  fieldArray,
  titleFieldName,
  emptyTitle,
  leading,
  children,
}: ItemCardProps) {
  const { requestConfirmation } = useFeedback();
  const { control } = useFormContext<PlaceFormValues>();
  const title = useWatch({ control, name: titleFieldName });
  const hasError = Boolean(useFormState({ control, name: listName }).errors[listName]?.[index]);
  const [isExpanded, setIsExpanded] = useState(!title || hasError);
  const label = `${ITEM_NOUNS[listName]} ${index + 1}`;
  const itemName = label.toLowerCase();

  async function removeItem(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${itemName}?`,
      message: 'It leaves the guide when you next save this place.',
      confirmLabel: 'Remove it',
      isDestructive: true,
    });
    if (isConfirmed) fieldArray.remove(index);
  }

  return (
    <Card>
      <Touchable
        aria-label={label}
        aria-valuetext={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        {leading}
        <View style={styles.fill}>
          <AppText variant="item" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {title || emptyTitle}
          </AppText>
          <AppText
            variant="secondary"
            color={hasError ? 'error' : 'textSecondary'}
            maxFontSizeMultiplier={1.5}
          >
            {hasError ? `${label} needs attention` : label}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <>
          {children}
          <View style={styles.actions}>
            <MoveButtons
              itemName={itemName}
              index={index}
              itemCount={fieldArray.fields.length}
              onMove={fieldArray.move}
            />
            <View style={styles.fill} />
            <PillButton
              label="Remove"
              accessibilityLabel={`Remove ${itemName}`}
              iconName="trash"
              tone="error"
              onPress={removeItem}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { ...ROW_LAYOUT, minHeight: SIZES.touchTarget },
  actions: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
