import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useStoredValue } from '../../hooks/common/useStoredValue';
import { THEME_PREFERENCE_QUERY, type ThemePreference } from '../../services/preferences/themePreference';
import { AppText } from '../common/AppText';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { SegmentedControl } from '../common/SegmentedControl';

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsMenu() {
  const navigation = useNavigation();
  const { queryStore } = useServices();
  const showError = useErrorToast();
  const themePreference = useStoredValue(THEME_PREFERENCE_QUERY);
  return (
    <View>
      <SectionHeader title="Settings" iconName="settings" />
      <RowGroup>
        <View style={styles.theme}>
          <AppText variant="item">Theme</AppText>
          <SegmentedControl
            options={THEME_OPTIONS}
            selectedValue={themePreference ?? 'system'}
            onSelect={(value) => void queryStore.saveValue(THEME_PREFERENCE_QUERY, value).catch(showError)}
          />
        </View>
        <MenuRow
          title="About Fantail"
          subtitle="Credits, terms, privacy and contact"
          iconName="information-circle"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ theme: { gap: 8, paddingVertical: SPACING.gap } });
