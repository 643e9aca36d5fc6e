import { addAlpha, mixColors, WHITE } from '../color';
import { CANVAS_WIDTH } from '../geometry';
import type { LayerContext } from '../layerContext';
import {
  applyClip,
  applyGradient,
  applyOpacity,
  applyTransform,
  drawCircle,
  drawEach,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRectangle,
  drawRepeated,
} from '../svg';

export function drawClouds({ points, palette, random, opacity = 0.72 }: LayerContext): string {
  return drawEach(points, ({ x, y, size }) => {
    const lobes = drawRepeated(8, (fraction) => {
      const height = size * (0.025 + 0.1 * Math.sin(fraction * Math.PI) ** 2 * random(0.5, 1.2));
      return drawEllipse(
        x + (fraction - 0.5) * size * 0.8,
        y,
        size * 0.09 + height * 0.55,
        height,
        palette.cloud,
      );
    });
    const wisp = drawEllipse(
      x + size * random(-0.3, 0.3),
      y + size * 0.04,
      size * 0.3,
      size * 0.011,
      palette.cloud,
    );
    return applyOpacity(applyClip(lobes, drawRectangle(0, 0, CANVAS_WIDTH, y)) + wisp, opacity);
  });
}

export function drawCumulus({ points, palette, random, shadowDirection }: LayerContext): string {
  const shadeColor = mixColors(palette.cloud, palette.distance, 0.3);
  return drawEach(points, ({ x, y, size }) => {
    const lobes = drawRepeated(11, (fraction) => {
      const profile = Math.sin(fraction * Math.PI) ** 2;
      const radius = size * (0.05 + 0.08 * profile * random(0.6, 1.1));
      const lobeX = x + (fraction - 0.5) * size * 0.9;
      return (
        drawCircle(lobeX, y - size * 0.2 * profile * random(0.55, 1.1), radius) +
        drawCircle(lobeX, y, radius * 1.2)
      );
    });
    const litSide = applyTransform(
      applyGradient(lobes, y - size * 0.16, y + size * 0.04, [
        palette.cloud,
        mixColors(palette.cloud, palette.sky[2], 0.8),
      ]),
      `translate(${-shadowDirection * size * 0.035} ${-size * 0.02})`,
    );
    const cloud =
      applyGradient(lobes, y - size * 0.2, y, [shadeColor, palette.sky[2]]) + applyClip(litSide, lobes);
    return applyOpacity(applyClip(cloud, drawRectangle(0, 0, CANVAS_WIDTH, y)), 0.92);
  });
}

export function drawCirrus({ points, palette, random }: LayerContext): string {
  return drawEach(points, ({ x, y, size }) =>
    drawRepeated(3, (fraction) => {
      const width = size * random(0.55, 1);
      const start = `M${x - width / 2 + size * random(-0.22, 0.22)} ${y + fraction * size * 0.12}`;
      const curves = `q${width * 0.45} ${-width * 0.11} ${width} ${-width * 0.07}q${-width * 0.5} ${width * 0.045} ${-width} ${width * 0.07}`;
      return drawPath(start + curves, addAlpha(palette.cloud, random(0.35, 0.65)));
    }),
  );
}

export function drawMist({ points, palette, color, opacity = 0.8 }: LayerContext): string {
  return drawEach(points, (center) =>
    drawGlow(center, color ?? mixColors(palette.sky[3], WHITE, 0.4), opacity, 6),
  );
}
