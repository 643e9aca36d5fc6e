import glyphCodePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import sharp, { type OverlayOptions } from 'sharp';
import { MARKER_COLORS } from '../../src/constants/mapTheme';

/** Pixels per point of the drawing, which is then scaled down to each screen density. */
const DRAWING_SCALE = 12;

/** Separates a pin's white outline from light map tiles. */
const HAIRLINE_COLOR = '#b9bcc4';

const ICON_FONT = {
  family: 'Ionicons',
  path: require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
};
const TEXT_FONT = {
  family: 'Plus Jakarta Sans ExtraBold',
  path: require.resolve('@expo-google-fonts/plus-jakarta-sans/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf'),
};

/** A square image with an optional disc, and an optional icon or text at its centre. */
export interface PinImage {
  name: string;
  /** In points. */
  size: number;
  color?: string;
  iconName?: string;
  text?: string;
}

async function drawText(text: string, font: typeof ICON_FONT, fontSize: number): Promise<OverlayOptions> {
  const input = await sharp({
    text: {
      text: `<span foreground="${MARKER_COLORS.outline}">${text}</span>`,
      font: `${font.family} ${fontSize * DRAWING_SCALE}px`,
      fontfile: font.path,
      rgba: true,
    },
  })
    .png()
    .toBuffer();
  return { input, gravity: 'centre' };
}

function getGlyph(iconName: string): string {
  const codePoint = new Map(Object.entries(glyphCodePoints)).get(iconName);
  if (!codePoint) throw new RangeError(`iconName must be an Ionicons name, received "${iconName}"`);
  return String.fromCodePoint(codePoint);
}

function drawDisc(radius: number, color: string): string {
  const circles = [
    { inset: 0.25, fill: HAIRLINE_COLOR },
    { inset: 0.75, fill: MARKER_COLORS.outline },
    { inset: 2.75, fill: color },
  ];
  return circles.map(({ inset, fill }) => `<circle r="${radius - inset}" fill="${fill}"/>`).join('');
}

export async function drawPinImage({ size, color, iconName, text }: PinImage): Promise<Buffer> {
  const radius = size / 2;
  const disc = color ? drawDisc(radius, color) : '';
  const pixelSize = size * DRAWING_SCALE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${-radius} ${-radius} ${size} ${size}">${disc}</svg>`;
  const overlays: OverlayOptions[] = [];
  if (iconName) overlays.push(await drawText(getGlyph(iconName), ICON_FONT, size / 2));
  if (text) {
    const fontSize = text.length === 1 ? 15 : 12;
    overlays.push(await drawText(text, TEXT_FONT, fontSize));
  }
  return sharp(Buffer.from(svg)).composite(overlays).png().toBuffer();
}
