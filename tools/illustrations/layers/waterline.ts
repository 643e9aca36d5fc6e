import { WHITE } from '../color';
import { getBounds } from '../geometry';
import type { LayerContext } from '../layerContext';
import { drawEllipse, drawReflection, drawRepeated } from '../svg';

/** Adds the reflection and foam that the layer's options request to a landform that ends at `baseY`. */
export function addWaterline(markup: string, baseY: number, context: LayerContext): string {
  const { points, reflect, foam, random, getTones } = context;
  const { left, width } = getBounds(points);
  const foamMarkup = drawRepeated(foam ? 3 + width / 22 : 0, (fraction) =>
    drawEllipse(
      left + width * fraction,
      baseY + random(-1, 6),
      random(14, 34),
      random(2, 5.5),
      getTones(WHITE).lit,
    ),
  );
  return (reflect ? drawReflection(markup, baseY) : '') + markup + foamMarkup;
}
