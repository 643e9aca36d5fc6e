import { addAlpha, mixColors, WHITE } from '../color';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  createIrregularOutline,
  createPoint,
  getBounds,
  getPoint,
  resamplePolyline,
  smoothPolyline,
  translatePoint,
} from '../geometry';
import type { LayerContext } from '../layerContext';
import {
  applyClip,
  applyGradient,
  drawEach,
  drawEllipse,
  drawGlow,
  drawPolygon,
  drawRectangle,
  drawReflection,
  drawRepeated,
  strokeGroundLine,
  strokePath,
} from '../svg';

const MAX_GLINT_SUN_ELEVATION = 230;

/** Returns gradient stops from far to near: the palette's water, tinted by the layer's material. */
export function getWaterColors({
  palette,
  color,
  getTones,
}: LayerContext): readonly [string, string, string] {
  if (!color) return palette.water;
  const { lit, shade } = getTones(color);
  return [mixColors(lit, palette.water[0], 0.55), lit, mixColors(shade, palette.water[2], 0.3)];
}

export function getFoamColor({ palette, getTones }: LayerContext): string {
  return mixColors(getTones(WHITE).lit, palette.sun, 0.4);
}

export function drawRipples({ random, palette }: LayerContext, topY: number, bottomY: number): string {
  return drawRepeated(8 + (bottomY - topY) / 18, (fraction) => {
    const y = topY + 8 + (bottomY - topY) * fraction ** 1.6;
    return drawEllipse(
      random(0, CANVAS_WIDTH),
      y,
      random(25, 60) + fraction * 60,
      1.3 + fraction * 1.8,
      addAlpha(palette.sun, random(0.16, 0.36)),
    );
  });
}

function drawSunGlint({ sun, horizonY, palette, random }: LayerContext): string {
  if (!sun || (horizonY - sun.y > MAX_GLINT_SUN_ELEVATION && !palette.hasStars)) return '';
  const glints = drawRepeated(13, (fraction) =>
    drawEllipse(
      sun.x + random(-26, 26) * (0.4 + fraction),
      horizonY + 6 + 240 * fraction ** 1.5,
      sun.size * random(0.5, 1.5),
      2 + fraction * 2,
      addAlpha(palette.sun, 0.8 - fraction * 0.55),
    ),
  );
  return drawGlow(createPoint(sun.x, horizonY, 170), palette.sun, 0.35, 0.5) + glints;
}

/** Fills the image below the horizon. `opacity` is the strength of the reflection of earlier layers. */
export function drawWater(context: LayerContext): string {
  const { horizonY, backgroundMarkup, opacity = 0.24 } = context;
  const colors = getWaterColors(context);
  const area = drawRectangle(0, horizonY, CANVAS_WIDTH, CANVAS_HEIGHT);
  const surface =
    applyGradient(area, horizonY, CANVAS_HEIGHT, colors) +
    drawReflection(backgroundMarkup, horizonY, opacity) +
    applyGradient(area, horizonY, CANVAS_HEIGHT, [addAlpha(colors[1], 0), addAlpha(colors[2], 0.4)]) +
    drawSunGlint(context) +
    drawRipples(context, horizonY, CANVAS_HEIGHT);
  return applyClip(surface, area);
}

/** Draws a rounded body of water with a rim in the accent colour. */
export function drawPool(context: LayerContext): string {
  const { points, accentColor, getTones } = context;
  const outline = createIrregularOutline(points, context.random);
  const { top, bottom, height } = getBounds(outline);
  const shape = drawPolygon(outline);
  const rim = accentColor
    ? strokeGroundLine(outline, addAlpha(getTones(accentColor).highlight, 0.5), height * 0.5) +
      strokeGroundLine(outline, getTones(accentColor).lit, height * 0.24)
    : '';
  const shallows = drawEach(accentColor ? [0.6, 0.25] : [], (scale) =>
    strokeGroundLine(outline, '#e8ffd838', height * scale),
  );
  return (
    rim +
    applyGradient(shape, top, bottom, getWaterColors(context)) +
    applyClip(shallows + drawRipples(context, top, bottom), shape)
  );
}

/** Draws a breaking wave along the points; `size` is its height. */
export function drawSurf(context: LayerContext): string {
  const { points, palette, random } = context;
  const line = resamplePolyline(smoothPolyline(points, 2), 13);
  const crest = line.map((point, index) => ({
    ...point,
    size:
      point.size *
      Math.sin((Math.PI * (index + 0.5)) / line.length) ** 0.7 *
      (0.8 + 0.25 * Math.sin(point.x / 45 + point.y)),
  }));
  const face = drawPolygon(
    [...crest, ...crest.map((point) => translatePoint(point, 0, point.size * 1.1)).reverse()],
    addAlpha(palette.water[2], 0.3),
  );
  const foamColor = getFoamColor(context);
  const drawFoam = (offset: number, color: string) =>
    drawEach(crest, ({ x, y, size }) =>
      drawEllipse(
        x,
        y + size * (offset + random(-0.12, 0.12)),
        11 + size * 0.4,
        size * random(0.25, 0.5),
        color,
      ),
    );
  return face + drawFoam(0.22, mixColors(foamColor, palette.water[1], 0.35)) + drawFoam(-0.1, foamColor);
}

/** Draws concentric ripples; `size` is the radius of the outermost. */
export function drawSpring({ points }: LayerContext): string {
  const { x, y, size } = getPoint(points, 0);
  return drawRepeated(5, (fraction) => {
    const radius = size * (0.14 + 0.86 * fraction ** 1.2);
    const ring = `M${x - radius} ${y}a${radius} ${radius * 0.3} 0 0 1 ${radius * 2} 0a${radius} ${radius * 0.3} 0 0 1 ${-radius * 2} 0`;
    return strokePath(ring, addAlpha(WHITE, 0.75 - fraction * 0.55), 4);
  });
}
