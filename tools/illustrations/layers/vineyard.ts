import { CANVAS_HEIGHT, createPoint, getPoint, interpolatePoints } from '../geometry';
import type { LayerContext } from '../layerContext';
import { MATERIAL_COLORS } from '../materials';
import { drawCircle, drawEach } from '../svg';

/** Draws crop rows that converge on the point; `size` is their spacing at the bottom of the image. */
export function drawVineyard({
  points,
  color = MATERIAL_COLORS.fern,
  random,
  getTones,
}: LayerContext): string {
  const origin = getPoint(points, 0);
  const tones = getTones(color);
  const rowOffsets = [7.5, 6.5, 5.5, 4.5, 3.5, 2.5, 1.5, 0.5].flatMap((offset) => [-offset, offset]);

  return drawEach(rowOffsets, (offset) => {
    const farEnd = createPoint(origin.x + offset * origin.size * 0.24, origin.y, origin.size * 0.05);
    const nearEnd = createPoint(origin.x + offset * origin.size * 1.3, CANVAS_HEIGHT + 40, origin.size * 0.3);
    const vines = Array.from({ length: 30 }, (_, index) =>
      interpolatePoints(farEnd, nearEnd, (index / 29) ** 1.7),
    );
    const drawTone = (tone: string, lift: number, scale: number) =>
      drawEach(vines, ({ x, y, size }) =>
        drawCircle(x + size * random(-0.15, 0.15), y - size * lift, size * scale * random(0.85, 1.15), tone),
      );
    return (
      drawTone(tones.shade, 0, 1) + drawTone(tones.lit, 0.5, 0.68) + drawTone(tones.highlight, 0.85, 0.34)
    );
  });
}
