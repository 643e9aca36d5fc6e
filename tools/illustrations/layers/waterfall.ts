import { addAlpha, mixColors, WHITE } from '../color';
import { getPoint } from '../geometry';
import type { LayerContext } from '../layerContext';
import { applyClip, applyGradient, drawCircle, drawEllipse, drawGlow, drawPath, drawRepeated } from '../svg';

/** The two points are the centre and width of the lip and of the base. */
export function drawWaterfall({
  points,
  color = '#b5e4f2',
  palette,
  random,
  getTones,
}: LayerContext): string {
  const [lip, base] = [getPoint(points, 0), getPoint(points, 1)];
  const height = base.y - lip.y;
  const foamColor = mixColors(getTones(WHITE).lit, WHITE, 0.6);
  const sheet = drawPath(
    `M${lip.x - lip.size / 2} ${lip.y}q${lip.size / 2} ${-lip.size * 0.05} ${lip.size} 0Q${base.x + base.size * 0.46} ${lip.y + height * 0.12} ${base.x + base.size / 2} ${base.y}h${-base.size}Q${base.x - base.size * 0.46} ${lip.y + height * 0.12} ${lip.x - lip.size / 2} ${lip.y}`,
  );
  const streaks = drawRepeated(3 + base.size / 9, (fraction, index) =>
    drawEllipse(
      base.x + base.size * (fraction - 0.5),
      lip.y + height * random(0.1, 0.8),
      random(2, 6),
      height * random(0.25, 0.55),
      index % 3 ? foamColor : addAlpha(palette.water[2], 0.3),
    ),
  );
  const sprayRadius = Math.min(22, 5 + base.size * 0.12, height * 0.14);
  const spray = drawRepeated(4 + base.size / sprayRadius, (fraction) =>
    drawCircle(
      base.x + (base.size + sprayRadius * 2) * (fraction - 0.5),
      base.y - random(0, 6),
      sprayRadius * random(0.5, 1) * (0.6 + 0.6 * Math.sin(fraction * Math.PI)),
      foamColor,
    ),
  );
  const mist = drawGlow({ ...base, size: base.size * 0.8 + 50 }, foamColor, 0.85, 3.5);
  return (
    applyGradient(sheet, lip.y, base.y, [getTones(color).lit, foamColor]) +
    applyClip(streaks, sheet) +
    spray +
    mist
  );
}
