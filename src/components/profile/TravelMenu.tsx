import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useUid } from '../../hooks/common/useSession';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

export function TravelMenu() {
  const navigation = useNavigation();
  const isSignedIn = useUid() !== null;
  return (
    <View>
      <SectionHeader title="On the road" iconName="compass" />
      <RowGroup>
        {isSignedIn && (
          <MenuRow
            title="Passport"
            subtitle="Your stamps and regions"
            iconName="ribbon"
            tone="success"
            onPress={() => navigation.navigate('Passport')}
          />
        )}
        <MenuRow
          title="Find My Car"
          subtitle="Works without signal"
          iconName="car"
          tone="violet"
          onPress={() => navigation.navigate('FindMyCar')}
        />
        <MenuRow
          title="Downloads"
          subtitle="Photos and weather to take with you"
          iconName="cloud-download"
          tone="info"
          onPress={() => navigation.navigate('Downloads')}
        />
      </RowGroup>
    </View>
  );
}
