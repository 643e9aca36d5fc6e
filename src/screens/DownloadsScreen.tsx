import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { DownloadSections } from '../components/downloads/DownloadSections';

export function DownloadsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Downloads" subtitle="Photos for when there’s no signal" />
      <ScrollContent>
        <DownloadSections />
      </ScrollContent>
    </Screen>
  );
}
