import { createFractions, type Point, samplePolyline } from '../geometry';
import type { LayerContext, LayerRenderer } from '../layerContext';
import { applyTransform, drawEach, drawReflection } from '../svg';

const SHAPE_HEIGHT = 100;

function getPositions({ points, count, spread, random }: LayerContext): Point[] {
  if (!count) return points;
  return createFractions(count)
    .map((fraction) => {
      const { x, y, size } = samplePolyline(points, fraction);
      return { x: x + size * random(-0.2, 0.2), y: y + random(0, spread), size: size * random(0.75, 1.2) };
    })
    .sort((first, second) => first.y - second.y);
}

/** Creates a renderer that draws a shape of `SHAPE_HEIGHT`, with its base at the origin, at each position. */
export function createInstanceRenderer(drawShape: LayerRenderer): LayerRenderer {
  return (context) =>
    drawEach(getPositions(context), ({ x, y, size }) => {
      const scale = size / SHAPE_HEIGHT;
      const markup = applyTransform(
        drawShape(context),
        `translate(${x} ${y}) scale(${context.flip ? -scale : scale} ${scale})`,
      );
      return (context.reflect ? drawReflection(markup, y) : '') + markup;
    });
}
