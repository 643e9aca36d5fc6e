import type { Place } from '@fantail/domain';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIllustrationId } from '../../hooks/catalog/useIllustrationId';
import { RemotePhoto } from '../common/RemotePhoto';
import { Illustration } from './Illustration';

interface PlacePictureProps extends ViewProps {
  place: Place | undefined;
}

/** The place's illustration, with its lead photo fading in over it. `children` are drawn on top. */
export function PlacePicture({ place, style, children, ...viewProps }: PlacePictureProps) {
  const illustrationId = useIllustrationId(place);
  const photoUrl = place?.photoUrls[0];
  return (
    <View style={[styles.frame, style]} {...viewProps}>
      <Illustration illustrationId={illustrationId} />
      {photoUrl ? <RemotePhoto url={photoUrl} size="card" /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
