import type { LayerContext } from '../layerContext';
import { applyTransform, drawEach, drawPath, drawRepeated, strokePath } from '../svg';

/** Draws columns of thin limestone slabs. Each point is the base and height of one column. */
export function drawLayeredStacks({
  points,
  color = '#e6d5b8',
  random,
  getTones,
  shadowDirection,
}: LayerContext): string {
  const tones = getTones(color);
  return drawEach(points, ({ x, y, size }) => {
    const phase = random(0, 6);
    return drawRepeated(size / 19, (fraction) => {
      const radius =
        size * (0.22 - 0.05 * fraction - 0.11 * fraction ** 6 + 0.035 * Math.sin(fraction * 11 + phase)) +
        random(-9, 9);
      const centerX = x + Math.sin(fraction * 4 + phase) * size * 0.03;
      const drawSlab = (start: number, end: number, offsetY: number, tone: string, thickness: number) =>
        strokePath(
          `M${centerX + radius * start * shadowDirection} ${y - size * fraction + offsetY}H${centerX + radius * end * shadowDirection}`,
          tone,
          thickness,
        );
      return (
        drawSlab(-0.92, 0.95, 5, tones.shade, 22) +
        drawSlab(-1, 1, 0, tones.midtone, 15) +
        drawSlab(-1, random(0, 0.35), 0, tones.lit, random(13, 18))
      );
    });
  });
}

export function drawStone({ color = '#8b8898', random, getTones, shadowDirection }: LayerContext): string {
  const { lit, shade } = getTones(color);
  const body = drawPath('M-66 0Q-72-34-48-68Q-30-98 4-100Q40-96 56-62Q74-28 66 0Q0 10-66 0', shade);
  const litFace = drawPath('M-66-6Q-70-36-48-68Q-30-98 4-100Q26-98 38-86Q16-64 14-30Q-16-4-66-6', lit);
  return applyTransform(
    body + litFace,
    `scale(${shadowDirection * random(0.9, 1.5)} 1) skewX(${random(-12, 12)})`,
  );
}
