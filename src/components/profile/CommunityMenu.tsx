import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useProfile } from '../../hooks/accounts/useProfile';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

export function CommunityMenu() {
  const navigation = useNavigation();
  const isEditor = useProfile()?.role === 'editor';
  return (
    <View>
      <SectionHeader title="Community" iconName="people" />
      <RowGroup>
        {isEditor && (
          <MenuRow
            title="Editor mode"
            subtitle="Places, categories and reported posts"
            iconName="create"
            tone="violet"
            onPress={() => navigation.navigate('EditorOverview')}
          />
        )}
        <MenuRow
          title="My posts"
          subtitle="Edit or delete them"
          iconName="chatbubbles"
          onPress={() => navigation.navigate('MyPosts')}
        />
        <MenuRow
          title="Blocked users"
          iconName="ban"
          tone="neutral"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </RowGroup>
    </View>
  );
}
