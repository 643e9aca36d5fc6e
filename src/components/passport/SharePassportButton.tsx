import type { Passport } from '@fantail/domain';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useShareViewImage } from '../../hooks/passport/useShareViewImage';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { PassportPoster } from './PassportPoster';

/** Previews the image before sharing it, which also ensures that the captured view is drawn. */
export function SharePassportButton({ passport }: { passport: Passport }) {
  const [isOpen, setIsOpen] = useState(false);
  const posterRef = useRef<View>(null);
  const { shareImage, isSharing } = useShareViewImage(posterRef);
  return (
    <>
      <IconButton
        iconName="share-outline"
        accessibilityLabel="Share passport"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Share your passport" onClose={() => setIsOpen(false)}>
        <View style={styles.preview}>
          <PassportPoster ref={posterRef} passport={passport} />
        </View>
        <Button label="Share image" iconName="share-outline" isLoading={isSharing} onPress={shareImage} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ preview: { borderRadius: RADII.gradient, overflow: 'hidden' } });
