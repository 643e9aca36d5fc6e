import { Image } from 'expo-image';

/** The white fantail, for use on a picture or a gradient. */
export function BrandMark({ size }: { size: number }) {
  return (
    <Image
      source={require('../../assets/brand/mark.png')}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
