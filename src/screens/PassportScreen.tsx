import { View } from 'react-native';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionHeader } from '../components/common/SectionHeader';
import { MyListPlaceholder } from '../components/myList/MyListPlaceholder';
import { CategoryTotals } from '../components/passport/CategoryTotals';
import { PassportInvitation } from '../components/passport/PassportInvitation';
import { PassportSummary } from '../components/passport/PassportSummary';
import { SharePassportButton } from '../components/passport/SharePassportButton';
import { StampGrid } from '../components/passport/StampGrid';
import { useUid } from '../hooks/common/useSession';
import { useListItems } from '../hooks/list/useListItems';
import { usePassport } from '../hooks/passport/usePassport';

export function PassportScreen() {
  const passport = usePassport();
  const { items, hasServerCopy, isLoaded } = useListItems();
  const isListMissing = useUid() !== null && !hasServerCopy && items.length === 0;
  const hasVisits = passport.visitedPlaceCount > 0 || passport.visitedRegions.length > 0;

  return (
    <Screen>
      <ScreenHeader
        title="Passport"
        subtitle="Your New Zealand so far"
        trailing={hasVisits && <SharePassportButton passport={passport} />}
      />
      {isListMissing ? (
        <MyListPlaceholder isStorageLoaded={isLoaded} />
      ) : (
        <ScrollContent>
          {!hasVisits && <PassportInvitation />}
          <PassportSummary passport={passport} />
          <View>
            <SectionHeader title="Park stamps" iconName="ribbon" />
            <StampGrid stamps={passport.stamps} />
          </View>
          <View>
            <SectionHeader title="By category" iconName="stats-chart" />
            <CategoryTotals totals={passport.categoryTotals} />
          </View>
        </ScrollContent>
      )}
    </Screen>
  );
}
