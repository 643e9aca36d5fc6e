import { addAlpha } from '../color';
import {
  createFractions,
  createPoint,
  getBounds,
  getSegments,
  type Point,
  resamplePolyline,
  roughenPolyline,
  translatePoint,
} from '../geometry';
import type { LayerContext, Tones } from '../layerContext';
import { MATERIAL_COLORS } from '../materials';
import { applyClip, applyGradient, drawEach, drawPolygon, drawRepeated, strokePolyline } from '../svg';
import { drawCrown } from './foliage';
import { addWaterline } from './waterline';

function drawRockFaces({ points, random, shadowDirection }: LayerContext, tones: Tones): string {
  const { left, right, top, width, height } = getBounds(points);
  const faceCount = Math.max(1, Math.round(width / Math.max(130, height * 0.55)));
  const faceWidth = (width / faceCount) * shadowDirection;
  const createEdge = (x: number, slant: number) =>
    roughenPolyline(
      createFractions(5).map((fraction) =>
        createPoint(
          x + faceWidth * (random(-0.1, 0.1) + slant * (fraction - 0.5)),
          top - 20 + (height + 40) * fraction,
        ),
      ),
      0.1,
      random,
    );

  return drawRepeated(faceCount, (_, index) => {
    const x = (shadowDirection > 0 ? left : right) + faceWidth * index;
    const drawStrip = (start: number, end: number, color: string) =>
      drawPolygon(
        [
          ...createEdge(x + faceWidth * start, random(-0.45, 0.25)),
          ...createEdge(x + faceWidth * end, random(-0.3, 0.3)).reverse(),
        ],
        color,
      );
    if (index === faceCount - 1)
      return drawStrip(0.35, 1.3, tones.midtone) + drawStrip(0.62, 1.3, tones.shade);
    return drawStrip(random(0.3, 0.6), 0.92, tones.midtone) + drawStrip(0.78, 0.9, tones.shade);
  });
}

function drawStrata({ points, strata, random }: LayerContext, tones: Tones): string {
  if (!strata) return '';
  const { left, right, top, width, height } = getBounds(points);
  return drawRepeated(height / strata, (fraction) => {
    const y = top + height * fraction + strata * random(-0.25, 0.25);
    const band = roughenPolyline([createPoint(left, y), createPoint(right, y + width * 0.04)], 0.025, random);
    return strokePolyline(band, addAlpha(tones.shade, 0.4), strata * random(0.08, 0.28));
  });
}

/** Returns the outline segments that are level and high enough to carry plants. */
function findLedges(points: Point[]): [Point, Point][] {
  const { bottom, height } = getBounds(points);
  return getSegments(points).filter(
    ([start, end]) =>
      end.x - start.x >= Math.abs(end.y - start.y) && Math.max(start.y, end.y) < bottom - height * 0.2,
  );
}

function drawRockBody(context: LayerContext, coverMarkup = ''): string {
  const { points, color = '#6b6478', random, getTones } = context;
  const tones = getTones(color);
  const { bottom, height } = getBounds(points);
  const silhouette = drawPolygon(roughenPolyline(points, 0.09, random));
  const baseShadow = applyGradient(silhouette, bottom - height * 0.4, bottom, [
    addAlpha(tones.shade, 0),
    addAlpha(tones.shade, 0.6),
  ]);
  const detail = drawRockFaces(context, tones) + drawStrata(context, tones) + baseShadow + coverMarkup;
  return `<g fill="${tones.lit}">${silhouette}</g>${applyClip(detail, silhouette)}`;
}

/** Draws a clockwise polygon of rock. The accent colour adds shrubs along its top. */
export function drawRock(context: LayerContext): string {
  const { points, accentColor, random, getTones } = context;
  const { bottom, height } = getBounds(points);
  if (!accentColor) return addWaterline(drawRockBody(context), bottom, context);

  const radius = Math.min(32, 10 + height * 0.045);
  const shrubs = drawEach(
    findLedges(points).flatMap((ledge) => resamplePolyline(ledge, radius * 0.55)),
    ({ x, y }, index) =>
      drawCrown(
        createPoint(
          x,
          y + radius * (index % 2 ? random(0.5, 1.7) : random(-0.2, 0.3)),
          radius * random(0.8, 1.3),
        ),
        getTones(accentColor),
        context,
      ),
  );
  return addWaterline(drawRockBody(context) + shrubs, bottom, context);
}

/** Draws a clockwise polygon of rock with turf in the accent colour along its top. */
export function drawCliff(context: LayerContext): string {
  const { points, accentColor = MATERIAL_COLORS.grass, random, getTones } = context;
  const { top, bottom, height } = getBounds(points);
  const depth = Math.min(70, height * 0.2);
  const turf = drawEach(findLedges(points), ([start, end]) => {
    const lowerEdge = [
      translatePoint(end, 26, 6),
      translatePoint(end, 0, depth),
      translatePoint(start, 0, depth),
      translatePoint(start, -26, 6),
    ];
    return drawPolygon([
      translatePoint(start, 0, -40),
      translatePoint(end, 0, -40),
      ...roughenPolyline(lowerEdge, 0.2, random),
    ]);
  });
  const { highlight, lit, shade } = getTones(accentColor);
  return addWaterline(
    drawRockBody(context, applyGradient(turf, top, bottom, [highlight, lit, shade])),
    bottom,
    context,
  );
}
