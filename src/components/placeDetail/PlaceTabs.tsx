import type { DisplayedPost, Place } from '@fantail/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { SectionHeader } from '../common/SectionHeader';
import { SegmentedControl } from '../common/SegmentedControl';
import { ThingsToDoList } from './ThingsToDoList';
import { TipList } from './TipList';

const TAB_OPTIONS = [
  { value: 'thingsToDo', label: 'Things to Do' },
  { value: 'tips', label: 'Tips' },
] as const;

interface PlaceTabsProps {
  place: Place;
  communityItems: { thingsToDo: DisplayedPost[]; tips: DisplayedPost[] };
  isPreview: boolean;
  onOpenActivity: (activityId: string) => void;
}

export function PlaceTabs({ communityItems, onOpenActivity, ...listProps }: PlaceTabsProps) {
  const [selectedTab, setSelectedTab] = useState<keyof typeof communityItems>('thingsToDo');
  return (
    <View>
      <SectionHeader title="Make the most of it" iconName="walk" />
      <View style={styles.content}>
        <SegmentedControl options={TAB_OPTIONS} selectedValue={selectedTab} onSelect={setSelectedTab} />
        <View role="tabpanel" testID="place-tab-panel">
          {selectedTab === 'tips' ? (
            <TipList posts={communityItems.tips} {...listProps} />
          ) : (
            <ThingsToDoList
              posts={communityItems.thingsToDo}
              onOpenActivity={onOpenActivity}
              {...listProps}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.gap } });
