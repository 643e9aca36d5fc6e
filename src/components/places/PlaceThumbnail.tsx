import type { Place } from '@fantail/domain';
import { RADII } from '../../constants/theme';
import { PlacePicture } from './PlacePicture';

interface PlaceThumbnailProps {
  place: Place | undefined;
  size?: number;
}

export function PlaceThumbnail({ place, size = 56 }: PlaceThumbnailProps) {
  return <PlacePicture place={place} style={{ width: size, height: size, borderRadius: RADII.tile }} />;
}
