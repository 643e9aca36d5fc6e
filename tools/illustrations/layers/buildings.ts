import { createPoint, getBounds, getPoint, samplePolyline } from '../geometry';
import type { LayerContext } from '../layerContext';
import { MATERIAL_COLORS } from '../materials';
import { pickItem } from '../random';
import { applyTransform, drawEach, drawPath, drawRectangle, drawRepeated } from '../svg';
import { drawCrown } from './foliage';

const FLOOR_HEIGHT = 22;
/** The width of a shopfront's paths before they are scaled. */
const SHOP_WIDTH = 80;
const WALL_COLORS = ['#fffaf0', '#fdeed2', '#ffffff', '#f8dcc8', '#dcecf2'] as const;
const ROOF_COLORS = ['#d1503f', '#4c5c7a', '#c9683f', '#3d7f7c', '#a83a48'] as const;
const TOWER_COLORS = ['#dfe6f0', '#8fb2d4', '#f0dfcb', '#6f8fbd', '#b7c4dc'] as const;
const FACADE_COLORS = ['#f9c9b6', '#fbe6b4', '#b7e0d2', '#fff6e6', '#bcd3ee', '#f2b0b4'] as const;
const PARAPET_PATHS = [
  'M-40-78h14v-8h12v-9h28v9h12v8h14v2h-80z',
  'M-40-78h14L0-98L26-78h14v2h-80z',
  'M-40-84h20a21 19 0 0 1 40 0h20v8h-80z',
] as const;

export function getWindowColor({ palette, getTones }: LayerContext): string {
  return palette.hasLitWindows ? '#ffd98f' : getTones('#3f5d85').lit;
}

export function drawHouse(context: LayerContext): string {
  const { random, getTones, shadowDirection } = context;
  const wall = getTones(pickItem(WALL_COLORS, random));
  const roof = getTones(pickItem(ROOF_COLORS, random));
  const length = random(50, 85);
  const house =
    drawPath('M-70 0V-55L-32-92L6-55V0Z', wall.lit) +
    drawRectangle(5, -56, length, 56, wall.shade) +
    drawPath(`M-78-50L-32-100h${length}l46 50h${-length - 8}L-32-88Z`, roof.lit) +
    drawPath('M-45-48h26v26h-26zM22-40h22v20h-22z', getWindowColor(context));
  const shrub = drawCrown(
    createPoint(pickItem([-92, 104], random), -36, random(48, 72)),
    getTones(context.color ?? MATERIAL_COLORS.bush),
    context,
  );
  return shrub + applyTransform(house, `scale(${shadowDirection} 1)`);
}

/** Draws `count` office towers along the points; `size` is the maximum height. */
export function drawSkyline(context: LayerContext): string {
  const { points, count = 14, palette, random, getTones, shadowDirection } = context;
  return drawRepeated(count, (fraction) => {
    const { x, y, size } = samplePolyline(points, fraction);
    const [width, height] = [random(44, 68), size * random(0.5, 1)];
    const tones = getTones(pickItem(TOWER_COLORS, random));
    const floors = drawRepeated(Math.floor(height / FLOOR_HEIGHT) - 1, (_fraction, index) => {
      const isLit = palette.hasLitWindows && random() < 0.6;
      return drawRectangle(
        6 - width / 2,
        13 - height + index * FLOOR_HEIGHT,
        (width * 0.7 - 12) * (isLit ? random(0.4, 1) : 1),
        7,
        isLit ? getWindowColor(context) : tones.shade,
      );
    });
    const tower =
      drawRectangle(-width * 0.25, -height - random(0, 16), width * 0.45, 20, tones.midtone) +
      drawRectangle(-width / 2, -height, width, height, tones.shade) +
      drawRectangle(-width / 2, -height, width * 0.7, height, tones.lit);
    return applyTransform(
      tower + floors,
      `translate(${x + random(-10, 10)} ${y}) scale(${shadowDirection} 1)`,
    );
  });
}

/** Draws adjoining two-storey shopfronts between two points; `size` is their height. */
export function drawStreet(context: LayerContext): string {
  const { points, color, random, getTones } = context;
  const { left, width, bottom } = getBounds(points);
  const shopCount = Math.round(width / (getPoint(points, 0).size * 0.8));
  const scale = width / shopCount / SHOP_WIDTH;

  return drawRepeated(shopCount, (_fraction, index) => {
    const wall = getTones(color ?? pickItem(FACADE_COLORS, random));
    const windows = drawEach([-29, -7, 15], (x) =>
      drawPath(`M${x}-44v-17a6 6 0 0 1 12 0v17zM${x - 2}-4v-20h16v20z`, getWindowColor(context)),
    );
    const facade =
      drawRectangle(-SHOP_WIDTH / 2, -78, SHOP_WIDTH, 78, wall.lit) +
      drawPath(pickItem(PARAPET_PATHS, random), wall.lit) +
      drawPath('M-40-76h80V0h-4V-73h-76z', wall.shade) +
      windows +
      drawPath('M-37-37h72l5 10h-80z', getTones(pickItem(ROOF_COLORS, random)).lit);
    return applyTransform(
      facade,
      `translate(${left + (index + 0.5) * scale * SHOP_WIDTH} ${bottom}) scale(${scale} ${scale * random(0.9, 1.15)})`,
    );
  });
}
