import { createFractions, createPoint, getSegments, translatePoint } from '../geometry';
import type { LayerContext } from '../layerContext';
import { applyTransform, drawEach, drawEllipse, drawPath, drawPolygon, drawRepeated } from '../svg';

interface FrondStyle {
  length: number;
  /** The angle between the outermost fronds, in radians. */
  arc: number;
  /** How far the tip sags, as a fraction of `length`. */
  sag: number;
  leafletScale: number;
}

function drawFrond(angle: number, { length, sag, leafletScale }: FrondStyle, color: string): string {
  const stem = createFractions(14).map((fraction) =>
    createPoint(
      Math.sin(angle) * length * fraction,
      length * (sag * fraction ** 2.3 - Math.cos(angle) * fraction),
    ),
  );
  const createEdge = (side: number) =>
    getSegments(stem).flatMap(([start, end], index) => {
      const width = side * leafletScale * Math.sin(Math.PI * ((index + 0.6) / 13.6) ** 0.85);
      const [normalX, normalY] = [(start.y - end.y) * width, (end.x - start.x) * width];
      return [translatePoint(start, normalX * 0.3, normalY * 0.3), translatePoint(end, normalX, normalY)];
    });
  return drawPolygon([...createEdge(1), ...createEdge(-1).reverse()], color);
}

function drawFronds({ color = '#4a9f55', random, getTones }: LayerContext, style: FrondStyle): string {
  const { shade, lit } = getTones(color);
  return drawEach([shade, lit], (tone, toneIndex) =>
    drawRepeated(6 - toneIndex, (fraction) => {
      const angle = (fraction - 0.5) * style.arc * (1 - toneIndex * 0.2) + random(-0.08, 0.08);
      return drawFrond(angle, { ...style, length: style.length * random(0.9, 1.1) }, tone);
    }),
  );
}

export function drawFern(context: LayerContext): string {
  return drawFronds(context, { length: 125, arc: 2.1, sag: 0.28, leafletScale: 1.6 });
}

export function drawTreeFern(context: LayerContext): string {
  const lean = context.random(-8, 8);
  const trunk = drawPath(`M-4 0Q-3-40 ${lean - 2} -70h4Q2-40 4 0`, context.getTones('#5a4038').shade);
  const fronds = drawFronds(context, { length: 54, arc: 3.1, sag: 0.42, leafletScale: 1.7 });
  return trunk + applyTransform(fronds, `translate(${lean} -70)`);
}

export function drawNikau(context: LayerContext): string {
  const { random, getTones } = context;
  const trunk =
    drawPath('M-2.4 0L-1.6-60h3.2L2.4 0', getTones('#8d8a6a').midtone) +
    drawEllipse(0, -61, 3.4, 7, getTones('#76b356').lit);
  const fronds = drawFronds(context, { length: 42, arc: 1.7, sag: 0.14, leafletScale: 1.5 });
  return applyTransform(trunk + applyTransform(fronds, 'translate(0 -64)'), `rotate(${random(-4, 4)})`);
}
