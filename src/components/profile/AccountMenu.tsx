import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useAccountEmail } from '../../hooks/accounts/useAccountEmail';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useUnsentChanges } from '../../hooks/common/useUnsentChanges';
import { useExportData } from '../../hooks/export/useExportData';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

export function AccountMenu() {
  const navigation = useNavigation();
  const email = useAccountEmail();
  const unsentCount = useUnsentChanges().length;
  const exportData = useExportData();
  const signOut = useSignOut();
  return (
    <View>
      <SectionHeader title="Account" iconName="key" />
      <RowGroup>
        <MenuRow
          title="Unsent changes"
          subtitle={unsentCount === 0 ? 'Everything has been sent' : `${unsentCount} waiting on this phone`}
          iconName={unsentCount === 0 ? 'cloud-done' : 'cloud-upload'}
          tone={unsentCount === 0 ? 'success' : 'warning'}
          onPress={() => navigation.navigate('UnsentChanges')}
        />
        <MenuRow
          title="Export my data"
          subtitle="Your list, posts and trips"
          iconName="share"
          tone="info"
          trailing={null}
          onPress={exportData}
        />
        <MenuRow
          title="Sign out"
          subtitle={email}
          iconName="log-out"
          tone="neutral"
          trailing={null}
          onPress={signOut}
        />
        <MenuRow
          title="Delete account"
          iconName="trash"
          tone="error"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </View>
  );
}
