import type { LayerContext } from '../layerContext';
import { pickItem } from '../random';
import { applyTransform, drawEach, drawEllipse, drawPath, drawRepeated, strokePath } from '../svg';

const LUPIN_COLORS = ['#e0457f', '#8f62d6', '#f79cc4', '#6656c8'] as const;
const LUPIN_LEAF_COLOR = '#2f7a55';

function drawBlades(
  { random, getTones }: LayerContext,
  color: string,
  bladeCount: number,
  bladeWidth: number,
  height: number,
): string {
  const { shade, midtone, lit } = getTones(color);
  return drawEach([shade, midtone, lit], (tone, toneIndex) =>
    drawRepeated(bladeCount / 3, (fraction) => {
      const lean = (fraction - 0.5) * 2 + random(-0.2, 0.2);
      const length = height * random(0.8, 1.05) * (1 - toneIndex * 0.12);
      const [baseX, tipX, tipY] = [lean * 9, lean * length * 0.8, -length * (1 - 0.5 * lean * lean)];
      const [controlX, controlY] = [tipX * 0.35, -length * 0.72];
      return drawPath(
        `M${baseX - bladeWidth / 2} 0Q${controlX - bladeWidth} ${controlY - lean * bladeWidth} ${tipX} ${tipY}Q${controlX + bladeWidth} ${controlY + lean * bladeWidth} ${baseX + bladeWidth / 2} 0`,
        tone,
      );
    }),
  );
}

export function drawTussock(context: LayerContext): string {
  return drawBlades(context, context.color ?? '#e6b45c', 21, 6, 100);
}

export function drawFlax(context: LayerContext): string {
  const { random, getTones } = context;
  const stalks = drawEach([-9, 7], (angle) => {
    const flowers = drawRepeated(5, (fraction, index) => {
      const side = index % 2 ? 1 : -1;
      return drawPath(
        `M0 ${-68 - fraction * 28}q${side * 8} 0 ${side * 8} -8q${-side * 5} 2 ${-side * 8} 8`,
        getTones('#c8432f').lit,
      );
    });
    return applyTransform(
      strokePath('M0 0V-98', getTones('#4a2f35').lit, 1.5) + flowers,
      `rotate(${angle + random(-4, 4)}) scale(${random(0.85, 1.05)})`,
    );
  });
  return stalks + drawBlades(context, context.color ?? '#3f9460', 15, 5, 72);
}

export function drawToetoe(context: LayerContext): string {
  const { random, getTones } = context;
  const { lit, midtone } = getTones('#fff0cd');
  const plume =
    strokePath('M0 0Q-2-45 2-70', midtone, 1.2) +
    drawPath('M1-64C-3-86 8-102 26-98L19-95 24-90 16-89 20-82 12-82 14-74 7-75Z', lit);
  const plumes = drawRepeated(4, (fraction) =>
    applyTransform(plume, `rotate(${fraction * 36 - 20}) scale(${random(0.8, 1.05)})`),
  );
  return plumes + drawBlades(context, context.color ?? '#7f9c50', 15, 3.4, 52);
}

export function drawLupin(context: LayerContext): string {
  const { random, getTones } = context;
  const { lit, midtone } = getTones(pickItem(LUPIN_COLORS, random));
  const florets = drawRepeated(8, (fraction) => {
    const [radius, y] = [7.5 - fraction * 5, -36 - 62 * fraction ** 0.88];
    return (
      drawEllipse(radius * 0.7, y, radius, 5, midtone) +
      drawEllipse(-radius * 0.5, y - 1, radius * 1.1, 5, lit)
    );
  });
  const stem = strokePath('M0 0V-40', getTones(LUPIN_LEAF_COLOR).shade, 2.5);
  return (
    applyTransform(stem + florets, `rotate(${random(-7, 7)})`) +
    drawBlades(context, LUPIN_LEAF_COLOR, 9, 6, 34)
  );
}
