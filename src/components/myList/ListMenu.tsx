import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useShareListGpx } from '../../hooks/export/useShareListGpx';
import { IconButton } from '../common/IconButton';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';

export function ListMenu() {
  const navigation = useNavigation();
  const shareListGpx = useShareListGpx();
  const [isOpen, setIsOpen] = useState(false);

  function runMenuAction(action: () => void): void {
    setIsOpen(false);
    action();
  }

  return (
    <>
      <IconButton
        iconName="ellipsis-horizontal"
        accessibilityLabel="List options"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Take it with you" onClose={() => setIsOpen(false)}>
        <View>
          <MenuRow
            title="Download for offline"
            subtitle="Photos and weather for your list"
            iconName="cloud-download"
            tone="info"
            onPress={() => runMenuAction(() => navigation.navigate('Downloads'))}
          />
          <MenuRow
            title="Share as GPX"
            subtitle="For offline navigation apps"
            iconName="share-outline"
            tone="success"
            onPress={() => runMenuAction(shareListGpx)}
          />
        </View>
      </Sheet>
    </>
  );
}
