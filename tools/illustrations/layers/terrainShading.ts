import {
  ABOVE_CANVAS_Y,
  createPoint,
  getBounds,
  getPoint,
  getSegments,
  type Point,
  resamplePolyline,
  samplePolyline,
  translatePoint,
} from '../geometry';
import type { LayerContext } from '../layerContext';
import { drawEach, drawPath, drawPolygon, drawRepeated } from '../svg';

export interface TerrainShape {
  baseY: number;
  isCraggy: boolean;
  /** Turns control points into a jagged or smooth edge. */
  refineEdge: (points: Point[]) => Point[];
}

/** Offsets from a summit, as fractions of the width and height of its slope. */
type SpurOffsets = [drift: number, depth: number][];

const CRAGGY_SPUR: SpurOffsets = [
  [0.03, 0.14],
  [-0.07, 0.3],
  [0.13, 0.52],
  [0.05, 0.72],
  [0.3, 1],
];
const ROUNDED_SPUR: SpurOffsets = [
  [0.2, 0.3],
  [0.22, 0.68],
  [0.75, 1],
];

/** Returns the runs of the outline that descend away from the light. */
function findShadedSlopes({ points, shadowDirection }: LayerContext): Point[][] {
  const slopes: Point[][] = [];
  for (const [start, end] of getSegments(shadowDirection > 0 ? points : [...points].reverse())) {
    if (end.y <= start.y) continue;
    const currentSlope = slopes.at(-1);
    if (currentSlope?.at(-1) === start) currentSlope.push(end);
    else slopes.push([start, end]);
  }
  return slopes;
}

/** Draws one polygon per summit, between the spur below it and the gully below the next saddle. */
export function drawShadedFaces(
  context: LayerContext,
  { baseY, isCraggy, refineEdge }: TerrainShape,
): string {
  const { random, shadowDirection } = context;
  const slopes = findShadedSlopes(context);

  return drawEach(slopes, (slope, index) => {
    const [summit, saddle] = [getPoint(slope, 0), getPoint(slope, -1)];
    const height = baseY - summit.y;
    const spurWidth = Math.max(height, Math.abs(saddle.x - summit.x));
    const spurOffsets = isCraggy ? CRAGGY_SPUR : ROUNDED_SPUR;
    const spur = [
      summit,
      ...spurOffsets.map(([drift, depth]) =>
        translatePoint(summit, shadowDirection * spurWidth * (drift + random(-0.04, 0.04)), height * depth),
      ),
    ];
    const isNextSummitLower = (slopes[index + 1]?.[0]?.y ?? -Infinity) > summit.y;
    const gullyDrift = shadowDirection * (baseY - saddle.y) * (isNextSummitLower ? -0.2 : 0.45);
    const gully = [
      saddle,
      createPoint(saddle.x + gullyDrift * 0.8, (saddle.y + baseY) / 2),
      createPoint(saddle.x + gullyDrift, baseY),
    ];

    return drawPolygon([
      createPoint(summit.x, ABOVE_CANVAS_Y),
      ...refineEdge(spur),
      ...refineEdge(gully).reverse(),
      createPoint(saddle.x, ABOVE_CANVAS_Y),
    ]);
  });
}

/** Draws narrow facets that follow the fall line, starting `depthRange` of the way down from the outline. */
export function drawFacets(
  { points, random }: LayerContext,
  { baseY, refineEdge }: TerrainShape,
  depthRange: [number, number],
): string {
  const spacing = Math.max(90, (baseY - getBounds(points).top) * 0.28);

  return drawEach(getSegments(resamplePolyline(points, spacing)), ([start, end]) => {
    const height = baseY - start.y;
    const top = translatePoint(start, random(-12, 12), height * random(...depthRange));
    const length = Math.min(height, 420) * random(0.28, 0.6);
    const drift = Math.sign(end.y - start.y) * length * random(0.25, 0.6);
    const bottom = translatePoint(top, drift, length);
    const width = length * random(0.06, 0.13);
    return drawPolygon([
      ...refineEdge([top, translatePoint(top, drift * 0.4 - width, length * random(0.35, 0.6)), bottom]),
      ...refineEdge([bottom, translatePoint(top, drift * 0.4 + width, length * random(0.35, 0.6)), top]),
    ]);
  });
}

/** Draws the crescent-shaped gullies of rounded hills. */
export function drawGullies({ points, random }: LayerContext, { baseY, refineEdge }: TerrainShape): string {
  const outline = refineEdge(resamplePolyline(points, 200));

  return drawRepeated(getBounds(points).width / 170, (fraction) => {
    const position = 0.06 + fraction * 0.84 + random(-0.03, 0.03);
    const { x, y } = samplePolyline(outline, position);
    const depth = Math.min(baseY - y, 260) * random(0.6, 1);
    const width = depth * random(1, 1.6) * (samplePolyline(outline, position + 0.04).y > y ? 1 : -1);
    return drawPath(
      `M${x} ${y}q${width * 0.1} ${depth * 0.8} ${width} ${depth}q${-width * 0.55} ${-depth * 0.4} ${-width} ${-depth}`,
    );
  });
}
