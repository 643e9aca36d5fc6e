import { addAlpha, mixColors, WHITE } from '../color';
import { createFractions, createIrregularOutline, createPoint, getPoint } from '../geometry';
import type { LayerContext } from '../layerContext';
import { MATERIAL_COLORS } from '../materials';
import {
  applyClip,
  applyGradient,
  drawCircle,
  drawEach,
  drawEllipse,
  drawPath,
  drawPolygon,
  drawRepeated,
  strokeGroundLine,
} from '../svg';

/** The point is the centre and radius of the rim. */
export function drawCrater({
  points,
  color = MATERIAL_COLORS.grass,
  accentColor = color,
  random,
  getTones,
  shadowDirection,
}: LayerContext): string {
  const { x, y, size } = getPoint(points, 0);
  const { lit, shade } = getTones(color);
  const rim = createFractions(9)
    .slice(1)
    .map((turn) =>
      createPoint(
        x + size * 1.08 * Math.cos(turn * Math.PI * 2),
        y + size * 0.32 * Math.sin(turn * Math.PI * 2),
      ),
    );
  const outline = createIrregularOutline(rim, random);
  const terraces = drawRepeated(6, (fraction) =>
    drawEllipse(
      x,
      y + size * 0.24 * fraction,
      size * (1.1 - fraction * 0.9),
      size * (0.36 - fraction * 0.26),
      mixColors(lit, shade, 0.2 + fraction * 0.95),
    ),
  );
  const wallShadow = drawEllipse(
    x - shadowDirection * size * 0.75,
    y + size * 0.1,
    size * 0.75,
    size * 0.5,
    addAlpha(shade, 0.6),
  );
  return (
    applyClip(terraces + wallShadow, drawPolygon(outline)) +
    strokeGroundLine(outline, getTones(accentColor).highlight, 12)
  );
}

/** Each point is the vent and height of one plume. */
export function drawSteam({ points, palette, random, opacity = 0.62 }: LayerContext): string {
  const color = mixColors(palette.cloud, WHITE, 0.7);
  return drawEach(points, ({ x, y, size }) => {
    const phase = random(0, 6);
    return drawRepeated(22, (reversedFraction) => {
      const fraction = 1 - reversedFraction;
      const drift = Math.sin(fraction * 5 + phase) * 0.09 + fraction * 0.14 + random(-0.15, 0.15);
      const [centerX, centerY] = [x + size * drift * fraction, y - size * 0.86 * fraction ** 1.15];
      const radius = size * (0.06 + fraction * random(0.06, 0.14));
      const colors = [
        addAlpha(color, opacity * (0.45 + 0.55 * Math.sin(fraction * 2.6))),
        addAlpha(color, 0),
      ];
      return applyGradient(
        drawCircle(centerX, centerY, radius),
        centerY - radius * 0.6,
        centerY + radius,
        colors,
      );
    });
  });
}

export function drawGeyser({ points, random }: LayerContext): string {
  return drawEach(points, ({ x, y, size }) =>
    drawRepeated(44, (_fraction, index) => {
      const offset = random(-1, 1);
      const height = size * (1 - Math.abs(offset) * 0.72) * random(0.8, 1);
      const [tipX, radius] = [x + offset * size * 0.16, size * random(0.015, 0.035)];
      const controlX = (x + tipX) / 2;
      const jet = `M${x - 9} ${y}Q${controlX - radius} ${y - height * 0.75} ${tipX} ${y - height}Q${controlX + radius} ${y - height * 0.75} ${x + 9} ${y}`;
      const droplet = drawCircle(
        tipX + offset * size * 0.04,
        y - height - random(0, 16),
        random(2, 4.5),
        WHITE,
      );
      return drawPath(jet, index % 4 ? '#ffffffd8' : '#bfdcf5c0') + droplet;
    }),
  );
}
