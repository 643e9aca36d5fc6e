import { addAlpha, WHITE } from '../color';
import {
  createFractions,
  getBounds,
  type Point,
  roughenPolyline,
  samplePolyline,
  smoothPolyline,
  translatePoint,
} from '../geometry';
import type { LayerContext } from '../layerContext';
import { applyClip, applyGradient, drawPolygon, drawRepeated } from '../svg';
import { drawRipples, getWaterColors } from './water';

/** Returns the outline of a strip on the ground, whose horizontal width at each point is `size`. */
export function createRibbon(centerLine: Point[], widthScale = 1): Point[] {
  const createEdge = (side: number) =>
    centerLine.map((point) => translatePoint(point, (side * point.size * widthScale) / 2, 0));
  return [...createEdge(-1), ...createEdge(1).reverse()];
}

/** The accent colour adds banks. */
export function drawRiver(context: LayerContext): string {
  const { points, accentColor, getTones } = context;
  const centerLine = smoothPolyline(points);
  const { top, bottom } = getBounds(points);
  const shape = drawPolygon(createRibbon(centerLine));
  const banks = accentColor ? drawPolygon(createRibbon(centerLine, 1.45), getTones(accentColor).lit) : '';
  const shallows = drawPolygon(createRibbon(centerLine, 1.1), addAlpha(getWaterColors(context)[0], 0.7));
  return (
    banks +
    shallows +
    applyGradient(shape, top, bottom, getWaterColors(context)) +
    applyClip(drawRipples(context, top, bottom), shape)
  );
}

export function drawTrack({ points, color = '#f3d9a8', getTones }: LayerContext): string {
  const { top, bottom } = getBounds(points);
  const { lit, midtone } = getTones(color);
  return applyGradient(drawPolygon(createRibbon(smoothPolyline(points))), top, bottom, [lit, midtone]);
}

export function drawRoad({ points, getTones }: LayerContext): string {
  const centerLine = smoothPolyline(points);
  const markingColor = getTones('#fff3d6').lit;
  const dashes = drawRepeated(12, (fraction) => {
    const dash = [0, 0.02, 0.04].map((offset) => samplePolyline(centerLine, fraction * 0.95 + offset));
    return drawPolygon(createRibbon(dash, 0.03), markingColor);
  });
  return (
    drawPolygon(createRibbon(centerLine, 1.08), markingColor) +
    drawPolygon(createRibbon(centerLine), getTones('#5b5c74').lit) +
    dashes
  );
}

export function drawGlacier({ points, random, getTones }: LayerContext): string {
  const centerLine = smoothPolyline(points, 1);
  const { top, bottom } = getBounds(points);
  const ice = drawPolygon(roughenPolyline(createRibbon(centerLine), 0.06, random));
  const crevasses = drawRepeated(13, (fraction) => {
    const center = samplePolyline(centerLine, 0.12 + fraction * 0.88);
    const depth = 10 + fraction * 42;
    const crest = createFractions(13).map((position, index) =>
      translatePoint(
        center,
        center.size * (position - 0.5 + random(-0.025, 0.025)),
        depth * (Math.sin(position * Math.PI) * 0.7 - 0.6 - (index % 2) * random(0.1, 0.7)),
      ),
    );
    const wall = drawPolygon([
      ...crest,
      ...crest
        .map((point) => translatePoint(point, random(-8, 8), depth * random(0.7, 1.3)))
        .slice(1, -1)
        .reverse(),
    ]);
    const facets = crest
      .filter((_, index) => index % 2)
      .map((point) =>
        drawPolygon(
          [
            point,
            translatePoint(point, depth * 0.5, depth * 0.45),
            translatePoint(point, depth * 0.1, depth * 1.1),
          ],
          addAlpha(getTones('#4aa8dc').lit, 0.5),
        ),
      );
    return (
      applyGradient(wall, center.y - depth * 0.6, center.y + depth * 1.2, [
        getTones(WHITE).lit,
        getTones('#6cc6ea').lit,
      ]) + facets.join('')
    );
  });
  return applyGradient(ice, top, bottom, [getTones(WHITE).lit, getTones('#b4e4f6').lit]) + crevasses;
}
