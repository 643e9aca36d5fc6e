/** The colours that an editor can give a category. Each has a contrast of at least 4.5:1 with white. */
export const CATEGORY_COLORS = [
  { name: 'Violet', value: '#7a4fd0' },
  { name: 'Indigo', value: '#3b5fd9' },
  { name: 'Blue', value: '#1279bd' },
  { name: 'Teal', value: '#0b8384' },
  { name: 'Green', value: '#1d8549' },
  { name: 'Olive', value: '#667a12' },
  { name: 'Ochre', value: '#a86300' },
  { name: 'Orange', value: '#cf4a24' },
  { name: 'Red', value: '#c62839' },
  { name: 'Magenta', value: '#b0359c' },
  { name: 'Brown', value: '#7d5540' },
  { name: 'Slate', value: '#566373' },
] as const;

/** The Ionicons that an editor can give a category. */
export const CATEGORY_ICON_NAMES = [
  'business',
  'leaf',
  'triangle',
  'sunny',
  'boat',
  'water',
  'sparkles',
  'walk',
  'bicycle',
  'snow',
  'flame',
  'paw',
  'fish',
  'wine',
  'restaurant',
  'camera',
  'library',
  'location',
] as const;

function getColorDistance(first: string, second: string): number {
  const getChannel = (color: string, offset: number) => parseInt(color.slice(offset, offset + 2), 16);
  return Math.hypot(...[1, 3, 5].map((offset) => getChannel(first, offset) - getChannel(second, offset)));
}

/** Returns the value in `CATEGORY_COLORS` that is nearest to `color` (#rrggbb) in RGB space. */
export function findNearestCategoryColor(color: string): string {
  return CATEGORY_COLORS.map(({ value }) => value).reduce((nearest, candidate) =>
    getColorDistance(candidate, color) < getColorDistance(nearest, color) ? candidate : nearest,
  );
}
