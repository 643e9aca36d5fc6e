import { addAlpha, WHITE } from '../color';
import {
  getBounds,
  getPoint,
  type Point,
  roughenPolyline,
  samplePolyline,
  smoothPolyline,
  translatePoint,
} from '../geometry';
import type { LayerContext } from '../layerContext';
import { MATERIAL_COLORS } from '../materials';
import { applyClip, applyGradient, drawPath, drawPolygon, drawRepeated } from '../svg';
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

export function drawTrack({ points, color = MATERIAL_COLORS.sandstone, getTones }: LayerContext): string {
  const { top, bottom } = getBounds(points);
  const { lit, midtone } = getTones(color);
  return applyGradient(drawPolygon(createRibbon(smoothPolyline(points))), top, bottom, [lit, midtone]);
}

export function drawRoad({ points, getTones }: LayerContext): string {
  const centerLine = smoothPolyline(points);
  const markingColor = getTones('#fff3d6').lit;
  const dashes = drawRepeated(7, (fraction) => {
    const dash = [0, 0.04, 0.08].map((offset) =>
      samplePolyline(centerLine, (fraction * 0.9 + offset) ** 1.3),
    );
    return drawPolygon(createRibbon(dash, 0.022), markingColor);
  });
  return (
    drawPolygon(createRibbon(centerLine, 1.08), markingColor) +
    drawPolygon(createRibbon(centerLine), getTones('#5b5c74').lit) +
    dashes
  );
}

/** Draws ice that fades in from the snowfield at the first point and ends in a cliff at the last. */
export function drawGlacier({ points, random, getTones }: LayerContext): string {
  const centerLine = smoothPolyline(points, 3);
  const { top, bottom } = getBounds(points);
  const [snowColor, iceColor, crevasseColor] = [
    getTones(WHITE).lit,
    getTones('#b2e2f6').lit,
    getTones('#3fa4dc').lit,
  ];
  const ice = drawPolygon(createRibbon(centerLine));
  const shadedSide = createRibbon(
    centerLine.map((point) => translatePoint(point, -point.size * 0.42, 0)),
    0.42,
  );
  const crevasses = drawRepeated(38, (fraction) => {
    const center = samplePolyline(centerLine, 0.15 + fraction * 0.83);
    const offset = random(-0.45, 0.45);
    const middle = translatePoint(center, center.size * offset, random(-8, 8));
    const [length, depth] = [center.size * random(0.07, 0.15), 4 + fraction * random(8, 20)];
    const [start, end] = [
      translatePoint(middle, -length, length * offset * 0.6),
      translatePoint(middle, length, -length * offset * 0.6),
    ];
    return drawPolygon(
      roughenPolyline([start, end, translatePoint(middle, 0, depth), start], 0.11, random),
      addAlpha(crevasseColor, 0.3 + fraction * 0.55),
    );
  });
  const terminus = getPoint(points, -1);
  const seracs = drawRepeated(terminus.size / 26, (fraction) => {
    const [x, height] = [terminus.x + terminus.size * (fraction - 0.5), random(34, 64)];
    const block = drawPath(
      `M${x - 20} ${bottom + 4}l3 ${-height * 0.8}l14 ${-height * 0.2}l20 9l4 ${height - 9}z`,
    );
    return (
      applyGradient(block, bottom - 60, bottom + 24, [snowColor, iceColor, crevasseColor]) +
      drawPath(`M${x + 8} ${bottom + 9 - height}l9 4l4 ${height - 9}h-18z`, addAlpha(crevasseColor, 0.6))
    );
  });
  const surface = applyGradient(ice, top, bottom, [
    addAlpha(snowColor, 0),
    snowColor,
    snowColor,
    snowColor,
    getTones('#d8f1fb').lit,
    iceColor,
  ]);
  const shade = applyGradient(
    drawPolygon(shadedSide),
    top,
    bottom,
    [0, 0.25, 0.25].map((opacity) => addAlpha(crevasseColor, opacity)),
  );
  return surface + applyClip(shade + crevasses, ice) + seracs;
}
