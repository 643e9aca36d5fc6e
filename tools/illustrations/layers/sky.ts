import { addAlpha, mixColors, WHITE } from '../color';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  getPoint,
  type Point,
  resamplePolyline,
  samplePolyline,
  smoothPolyline,
  translatePoint,
} from '../geometry';
import type { LayerContext } from '../layerContext';
import type { Scene } from '../loadScenes';
import type { Palette } from '../palettes';
import { createRandom } from '../random';
import {
  applyGradient,
  applyOpacity,
  drawCircle,
  drawEach,
  drawGlow,
  drawPolygon,
  drawRectangle,
  drawRepeated,
  strokePath,
} from '../svg';

const RAINBOW_COLORS = ['#ff6f7d', '#ffb35c', '#fff07a', '#7fe39a', '#6fb7ff', '#a88bf0'];

export function getFogColor(palette: Palette): string {
  return mixColors(palette.sky[3], palette.distance, 0.48);
}

function drawSun(sun: Point, palette: Palette): string {
  const { x, y, size } = sun;
  const haloScales = palette.hasStars ? [] : [2.5, 1.65];
  return (
    drawGlow({ ...sun, size: size * 8 }, palette.sun, palette.hasStars ? 0.25 : 0.45) +
    drawEach(haloScales, (scale) => drawCircle(x, y, size * scale, addAlpha(palette.sun, 0.17))) +
    drawCircle(x, y, size, palette.sun)
  );
}

export function drawSky({ id, palette, horizonY, sun }: Scene): string {
  const random = createRandom(id);
  const stars = drawRepeated(palette.hasStars ? 70 : 0, () =>
    drawCircle(
      random(0, CANVAS_WIDTH),
      random() ** 1.4 * horizonY * 0.7,
      random(1.2, 2.8),
      addAlpha(WHITE, random(0.5, 1)),
    ),
  );
  const gradient = applyGradient(drawRectangle(0, 0, CANVAS_WIDTH, CANVAS_HEIGHT), 0, horizonY, palette.sky);
  const fog = drawRectangle(0, horizonY, CANVAS_WIDTH, CANVAS_HEIGHT, getFogColor(palette));
  return gradient + stars + (sun ? drawSun(sun, palette) : '') + fog;
}

export function drawGalaxy({ points, random }: LayerContext): string {
  const glow = drawRepeated(22, (fraction) => {
    const center = translatePoint(samplePolyline(points, fraction), random(-25, 25), random(-25, 25));
    return (
      drawGlow(center, '#a678e6', 0.2) + drawGlow({ ...center, size: center.size * 0.55 }, '#ffe1ea', 0.17)
    );
  });
  const stars = drawRepeated(190, (fraction) => {
    const { x, y, size } = samplePolyline(points, fraction);
    return drawCircle(
      x + random(-size, size) * random(),
      y + random(-size, size) * random(),
      random(1, 2.4),
      WHITE,
    );
  });
  return glow + stars;
}

export function drawAurora({ points, random }: LayerContext): string {
  const colors = ['#d45ad000', '#c05ad01c', '#4fe8b030', '#8dffc070', '#8dffc000'];
  return drawEach(resamplePolyline(smoothPolyline(points, 2), 20), ({ x, y, size }) => {
    const height = size * random(0.8, 1.15);
    return applyGradient(drawRectangle(x - 20, y - height, random(30, 50), height), y - height, y, colors);
  });
}

export function drawRainbow({ points }: LayerContext): string {
  const { x, y, size } = getPoint(points, 0);
  const bands = drawEach(RAINBOW_COLORS, (color, index) => {
    const radius = size - index * 9;
    return strokePath(`M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${radius * 2} 0`, color, 10);
  });
  return applyOpacity(bands, 0.45);
}

/** The first point is the light source; each later point is the end and width of one ray. */
export function drawRays({ points, palette }: LayerContext): string {
  const origin = getPoint(points, 0);
  return drawEach(points.slice(1), (end) => {
    const ray = drawPolygon([
      origin,
      translatePoint(end, -end.size / 2, 0),
      translatePoint(end, end.size / 2, 0),
    ]);
    return applyGradient(
      ray,
      origin.y,
      end.y,
      [0.16, 0.22, 0].map((opacity) => addAlpha(palette.sun, opacity)),
    );
  });
}

export function drawBirds({ points, palette, color }: LayerContext): string {
  return drawEach(points, ({ x, y, size }) => {
    const wings = `M${x - size} ${y - size * 0.3}Q${x - size * 0.35} ${y - size * 0.6} ${x} ${y}q${size * 0.3} ${-size * 0.7} ${size} ${-size * 0.5}`;
    return strokePath(wings, color ?? palette.shadow, size * 0.17);
  });
}
