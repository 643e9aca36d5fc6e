import { multiplyColors } from '../color';
import type { LayerContext } from '../layerContext';
import { applyGradient, applyTransform, drawPath } from '../svg';

export function drawDune({ color = '#f8cf88', random, getTones, shadowDirection }: LayerContext): string {
  const { highlight, lit, midtone } = getTones(color);
  const windwardFace = drawPath('M-260 0C-150-16-80-92 0-100C70-84 140-14 260 0Z');
  const slipFace = drawPath('M0-100C50-70-50-44 60 0H260C140-14 70-84 0-100');
  const dune =
    applyGradient(windwardFace, -100, 0, [highlight, lit]) +
    applyGradient(slipFace, -100, 0, [multiplyColors(midtone, '#f5dcd0'), midtone, lit]);
  return applyTransform(dune, `scale(${shadowDirection * random(0.8, 1.1)} 1)`);
}
