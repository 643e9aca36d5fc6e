import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useOpenContribute } from '../../hooks/posts/useOpenContribute';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';

const INITIAL_COMMUNITY_ROW_COUNT = 3;

const LABELS = {
  tip: { empty: 'No tips yet', add: 'Add a tip' },
  thing_to_do: { empty: 'No things to do yet', add: 'Add a thing to do' },
};

interface MixedRowGroupProps {
  placeId: string;
  kind: keyof typeof LABELS;
  guideRows: ReactElement[];
  communityRows: ReactElement[];
  isPreview: boolean;
}

/** One card with the guide's rows, the newest community rows and a button to contribute another. */
export function MixedRowGroup({ placeId, kind, guideRows, communityRows, isPreview }: MixedRowGroupProps) {
  const openContribute = useOpenContribute();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCommunityRows = isExpanded
    ? communityRows
    : communityRows.slice(0, INITIAL_COMMUNITY_ROW_COUNT);
  const hiddenRowCount = communityRows.length - visibleCommunityRows.length;

  return (
    <RowGroup>
      {guideRows}
      {visibleCommunityRows}
      {guideRows.length + communityRows.length === 0 && (
        <AppText color="textSecondary" isCentered style={styles.emptyMessage}>
          {LABELS[kind].empty}
        </AppText>
      )}
      {hiddenRowCount > 0 && (
        <Button
          label={`Show ${hiddenRowCount} more from travellers`}
          iconName="chevron-down"
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {!isPreview && (
        <Button
          label={LABELS[kind].add}
          iconName="add"
          variant="plain"
          onPress={() => openContribute(placeId, kind)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ emptyMessage: { paddingVertical: SPACING.section } });
