import { findNearestCategoryColor } from './categoryStyles';

/** The counts that have a cluster image. From 10, an image stands for a range and reads "10+". */
export const CLUSTER_IMAGE_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50];

export function getClusterImageName(pinCount: number): string {
  return `cluster_${CLUSTER_IMAGE_COUNTS.findLast((count) => count <= pinCount)}`;
}

export function getDiscImageName(color: string): string {
  return `disc_${findNearestCategoryColor(color).slice(1)}`;
}

export function getGlyphImageName(iconName: string): string {
  return `glyph_${iconName}`;
}

/** Names the image that combines a disc and a glyph. Only the bundled categories have one. */
export function getPinImageName(color: string, iconName: string): string {
  return `${getDiscImageName(color)}_${iconName}`;
}
