import { mixColors } from '../color';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  createPoint,
  getBounds,
  getPoint,
  roughenPolyline,
  samplePolyline,
  translatePoint,
} from '../geometry';
import type { LayerContext } from '../layerContext';
import { MATERIAL_COLORS } from '../materials';
import {
  applyGradient,
  drawCircle,
  drawEach,
  drawGlow,
  drawPath,
  drawPolygon,
  drawRepeated,
  strokePath,
} from '../svg';

/** Draws the walls of a cave around an opening, whose points run clockwise from bottom left. */
export function drawCave({ points, color = '#eaa86c', palette, random, getTones }: LayerContext): string {
  const { left, top, width, height } = getBounds(points);
  const [centerX, centerY] = [left + width / 2, top + height * 0.6];
  const darkColor = mixColors(palette.shadow, '#3a1226', 0.78);

  return drawRepeated(5, (fraction) => {
    const scale = 1 + 0.5 * fraction ** 1.4;
    const opening = points.map(({ x, y }) =>
      createPoint(centerX + (x - centerX) * scale, centerY + (y - centerY) * scale),
    );
    const outerEdge = [
      createPoint(CANVAS_WIDTH * 2, getPoint(opening, -1).y),
      createPoint(CANVAS_WIDTH * 2, -CANVAS_HEIGHT),
      createPoint(-CANVAS_WIDTH, -CANVAS_HEIGHT),
      createPoint(-CANVAS_WIDTH, getPoint(opening, 0).y),
    ];
    return drawPolygon(
      [...roughenPolyline(opening, 0.08, random), ...outerEdge],
      mixColors(getTones(color).lit, darkColor, fraction ** 0.8 * 0.92),
    );
  });
}

export function drawStalactites({ points, color = MATERIAL_COLORS.basalt, getTones }: LayerContext): string {
  const { lit, shade } = getTones(color);
  return drawEach(points, ({ x, y, size }) => {
    const outline = `M${x - size * 0.2} ${y}Q${x - size * 0.04} ${y + size * 0.3} ${x} ${y + size}Q${x + size * 0.05} ${y + size * 0.3} ${x + size * 0.2} ${y}`;
    return applyGradient(drawPath(outline), y, y + size, [shade, lit]);
  });
}

export function drawGlowworms({ points, count = 200, random }: LayerContext): string {
  const glow = drawRepeated(9, (fraction) => {
    const center = samplePolyline(points, fraction);
    return drawGlow({ ...center, size: center.size * 1.7 }, '#19b8e6', 0.3);
  });
  const lights = drawRepeated(count, (fraction, index) => {
    const center = samplePolyline(points, fraction);
    const { x, y } = translatePoint(
      center,
      center.size * random(-1, 1),
      center.size * (random() - random()) * 1.3,
    );
    const thread =
      index % 7 === 0
        ? strokePath(`M${x} ${y}v${random(40, 110)}`, '#8ff3ff55', 2) +
          drawGlow(createPoint(x, y, 20), '#6ff0ff', 0.7)
        : '';
    return thread + drawCircle(x, y, random(1.6, 4), index % 2 ? '#c8fff8' : '#5fe6ff');
  });
  return glow + lights;
}
