import { MenuRow } from '../components/common/MenuRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { DeleteAccountBar } from '../components/profile/DeleteAccountBar';
import { DeletionSummary } from '../components/profile/DeletionSummary';
import { useExportData } from '../hooks/export/useExportData';

export function DeleteAccountScreen() {
  const exportData = useExportData();
  return (
    <Screen>
      <ScreenHeader title="Delete account" subtitle="This can’t be undone" />
      <ScrollContent>
        <DeletionSummary />
        <RowGroup>
          <MenuRow
            title="Export my data first"
            subtitle="Keep your list, posts and trips"
            iconName="share"
            tone="info"
            trailing={null}
            onPress={exportData}
          />
        </RowGroup>
      </ScrollContent>
      <DeleteAccountBar />
    </Screen>
  );
}
