import type { PlaceFormValues } from '@fantail/domain';
import { useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';
import {
  PLACE_SECTION_ICONS,
  PLACE_SECTION_NAMES,
  type PlaceSectionName,
} from '../../../constants/placeFields';
import { useTheme } from '../../../contexts/ThemeContext';
import { Chip } from '../../common/Chip';
import { ChipRow } from '../../common/ChipRow';
import { listFormProblems } from './listFormProblems';

/** The width of the previous chip that stays in view. */
const PREVIOUS_CHIP_WIDTH = 72;

interface SectionChipsProps {
  selectedName: PlaceSectionName;
  onSelect: (sectionName: PlaceSectionName) => void;
}

/** Switches between the form's sections, marks those with errors, and keeps the selected one in view. */
export function SectionChips({ selectedName, onSelect }: SectionChipsProps) {
  const { colors } = useTheme();
  const problems = listFormProblems(useFormState<PlaceFormValues>().errors);
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<PlaceSectionName, number>>>({});
  const scrollOffset = Math.max(0, (offsets[selectedName] ?? 0) - PREVIOUS_CHIP_WIDTH);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ChipRow ref={scrollViewRef} style={styles.row}>
      {PLACE_SECTION_NAMES.map((name) => {
        const hasError = problems.some((problem) => problem.sectionName === name);
        return (
          <View
            key={name}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((current) => ({ ...current, [name]: layout.x }))
            }
          >
            <Chip
              label={name}
              accessibilityLabel={hasError ? `${name}, needs attention` : name}
              iconName={hasError ? 'alert-circle' : PLACE_SECTION_ICONS[name]}
              iconColor={hasError ? colors.error : colors.textSecondary}
              isSelected={name === selectedName}
              onPress={() => onSelect(name)}
            />
          </View>
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { marginTop: 8, marginBottom: 4 } });
