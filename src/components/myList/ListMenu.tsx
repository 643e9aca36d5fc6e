import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useShareListGpx } from '../../hooks/export/useShareListGpx';
import { ActionSheet } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';

export function ListMenu() {
  const navigation = useNavigation();
  const shareListGpx = useShareListGpx();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        iconName="ellipsis-horizontal"
        accessibilityLabel="List options"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title="Take it with you"
        onClose={() => setIsOpen(false)}
        actions={[
          {
            title: 'Download for offline',
            subtitle: 'Photos and weather for your list',
            iconName: 'cloud-download',
            tone: 'info',
            onPress: () => navigation.navigate('Downloads'),
          },
          {
            title: 'Share as GPX',
            subtitle: 'For offline navigation apps',
            iconName: 'share-outline',
            tone: 'success',
            onPress: shareListGpx,
          },
        ]}
      />
    </>
  );
}
