import { getPoint, type Point, resamplePolyline } from '../geometry';
import type { LayerContext, Tones } from '../layerContext';
import { MATERIAL_COLORS } from '../materials';
import type { Random } from '../random';
import { applyGradient, drawCircle, drawEach, drawEllipse, drawRepeated } from '../svg';

function drawScallopedShape(x: number, y: number, radius: number, random: Random): string {
  const lobes = drawRepeated(11, (fraction) => {
    const angle = fraction * Math.PI * 2 + random(-0.15, 0.15);
    return drawCircle(
      x + Math.cos(angle) * radius * 0.76,
      y + Math.sin(angle) * radius * 0.5,
      radius * random(0.24, 0.38),
    );
  });
  return drawEllipse(x, y, radius * 0.85, radius * 0.6) + lobes;
}

/** Draws one rounded mass of leaves with a lit top. `size` is its radius. */
export function drawCrown(
  { x, y, size }: Point,
  tones: Tones,
  { random, shadowDirection }: LayerContext,
): string {
  const litShape = drawScallopedShape(
    x - shadowDirection * size * 0.16,
    y - size * 0.24,
    size * 0.74,
    random,
  );
  return (
    applyGradient(drawScallopedShape(x, y, size, random), y - size * 0.6, y + size * 0.5, [
      tones.midtone,
      tones.shade,
    ]) + applyGradient(litShape, y - size * 0.8, y + size * 0.4, [tones.highlight, tones.lit, tones.midtone])
  );
}

/** Draws crowns from back to front, with flowers or fruit when the layer has an accent colour. */
export function drawCrowns(crowns: Point[], context: LayerContext): string {
  const { color = MATERIAL_COLORS.bush, accentColor, random, getTones } = context;
  const backToFront = [...crowns].sort((first, second) => first.y - second.y);

  return drawEach(backToFront, (crown) => {
    const leaves = drawCrown(crown, getTones(color), context);
    if (!accentColor) return leaves;
    const { x, y, size } = crown;
    const drawFlower = () =>
      drawCircle(
        x + size * random(-0.8, 0.8),
        y + size * random(-0.65, 0.35),
        size * random(0.07, 0.14),
        getTones(accentColor).lit,
      );
    return leaves + drawRepeated(7, drawFlower);
  });
}

/** Draws overlapping crowns along the points; `size` is the crown radius. */
export function drawBush(context: LayerContext): string {
  const { points, random } = context;
  const spacing = (getPoint(points, 0).size + getPoint(points, -1).size) * 0.55;
  const crowns = resamplePolyline(points, Math.max(10, spacing)).map(({ x, y, size }) => ({
    x: x + size * random(-0.3, 0.3),
    y: y + size * random(-0.3, 0.3),
    size: size * random(0.8, 1.2),
  }));
  return drawCrowns(crowns, context);
}
