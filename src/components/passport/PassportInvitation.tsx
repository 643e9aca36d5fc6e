import { useNavigation } from '@react-navigation/native';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';

/** The next step for a passport that has no visits yet. */
export function PassportInvitation() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <MenuRow
        title="Find your first place"
        subtitle="Check off places to fill in the map. Each national park earns a stamp."
        iconName="ribbon"
        onPress={() => navigation.navigate('Search')}
      />
    </RowGroup>
  );
}
