import { addAlpha } from '../color';
import { getBounds, type Point, resamplePolyline, samplePolyline } from '../geometry';
import type { LayerContext, Tones } from '../layerContext';
import { applyGradient, drawCircle, drawEach, drawRepeated } from '../svg';

function drawCanopyTexture(
  context: LayerContext,
  outline: Point[],
  baseY: number,
  radius: number,
  tones: Tones,
): string {
  const { random } = context;
  const { width, top } = getBounds(outline);
  return drawRepeated(Math.min(70, (width * (baseY - top)) / (radius * radius * 26)), () => {
    const edge = samplePolyline(outline, random());
    const y = edge.y + radius + (baseY - edge.y) * random() ** 1.5;
    const crowns = drawEach([-1.2, 0, 1.2], (offset) =>
      drawCircle(
        edge.x + offset * radius,
        y + Math.abs(offset) * radius * random(0.2, 0.6),
        radius * random(0.85, 1.2),
      ),
    );
    return applyGradient(crowns, y - radius, y + radius, [
      addAlpha(tones.highlight, 0.55),
      addAlpha(tones.lit, 0),
    ]);
  });
}

/** Returns the crowns along a forest's `outline` (`edge`) and those scattered below it (`texture`). */
export function drawCanopy(
  context: LayerContext,
  outline: Point[],
  baseY: number,
  tones: Tones,
): { edge: string; texture: string } {
  const { horizonY, haze, random } = context;
  const crownRadius = 9 + Math.max(0, baseY - horizonY) * 0.03 - haze * 7;
  const edge = drawEach(resamplePolyline(outline, crownRadius * 1.5), ({ x, y }) =>
    drawCircle(x, y + crownRadius * random(0, 0.6), crownRadius * random(0.7, 1.35)),
  );
  return { edge, texture: drawCanopyTexture(context, outline, baseY, crownRadius * 1.2, tones) };
}
