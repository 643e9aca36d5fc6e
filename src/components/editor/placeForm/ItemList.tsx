import { MAX_PLACE_ITEM_COUNT, type PlaceFormValues } from '@fantail/domain';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { PLACE_FIELDS } from '../../../constants/placeFields';
import { SPACING } from '../../../constants/theme';
import { FieldError } from '../../common/FieldError';
import { Notice } from '../../common/Notice';
import { SectionHeader } from '../../common/SectionHeader';

interface ItemListProps {
  listName: 'photos' | 'tips' | 'activities' | 'articles';
  hint: string;
  /** The controls that add an entry. They are hidden when the list is full. */
  addControls: ReactNode;
  children: ReactNode[];
}

export function ItemList({ listName, hint, addControls, children }: ItemListProps) {
  const listError = useFormState<PlaceFormValues>({ name: listName }).errors[listName];
  const errorMessage = listError?.message ?? listError?.root?.message;
  return (
    <View style={styles.list}>
      <SectionHeader title={PLACE_FIELDS[listName].label} subtitle={hint} />
      {children}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {children.length < MAX_PLACE_ITEM_COUNT ? (
        addControls
      ) : (
        <Notice
          tone="info"
          message={`A place can have ${MAX_PLACE_ITEM_COUNT}. Remove one to add another.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.gap } });
