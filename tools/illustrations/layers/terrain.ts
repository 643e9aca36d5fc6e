import { addAlpha, WHITE } from '../color';
import {
  ABOVE_CANVAS_Y,
  createFractions,
  createPoint,
  getBounds,
  getPoint,
  type Point,
  roughenPolyline,
  smoothPolyline,
} from '../geometry';
import type { LayerContext, Tones } from '../layerContext';
import { MATERIAL_COLORS } from '../materials';
import { applyClip, applyGradient, applyOpacity, drawEllipse, drawPolygon, drawRectangle } from '../svg';
import { drawCanopy } from './canopy';
import { getFogColor } from './sky';
import { drawFacets, drawGullies, drawShadedFaces, type TerrainShape } from './terrainShading';
import { addWaterline } from './waterline';

interface TerrainStyle {
  defaultColor: string;
  refineEdge: TerrainShape['refineEdge'];
  shadeOpacity: number;
  isCraggy?: boolean;
  hasCanopy?: boolean;
}

function drawSnowCap({ points, snow, random }: LayerContext, baseY: number): string {
  if (snow === undefined) return '';
  const { left, right, width, top } = getBounds(points);
  const amplitude = Math.min(60, (baseY - top) * 0.16);
  const snowLine = createFractions(Math.round(width / 26)).map((fraction, index) =>
    createPoint(
      left + width * fraction + random(-12, 12),
      snow + amplitude * (index % 2 ? random(0, 1) : random(-0.7, 0.1)),
    ),
  );
  return drawPolygon([
    createPoint(left, ABOVE_CANVAS_Y),
    ...roughenPolyline(snowLine, 0.18, random),
    createPoint(right, ABOVE_CANVAS_Y),
  ]);
}

/** Distant terrain fades into haze at its base; near terrain darkens instead. */
function drawBaseFade(
  { points, haze, palette }: LayerContext,
  area: string,
  baseY: number,
  tones: Tones,
): string {
  const { top } = getBounds(points);
  const color = haze > 0 ? getFogColor(palette) : tones.shade;
  const opacity = haze > 0 ? Math.min(0.92, 0.2 + haze * 1.7) : 0.6;
  return applyGradient(area, top + (baseY - top) * 0.35, baseY, [
    addAlpha(color, 0),
    addAlpha(color, opacity),
  ]);
}

/** Fills `area` with the lit and shaded faces of the terrain, and their snow. */
function drawFaces(
  context: LayerContext,
  shape: TerrainShape,
  area: string,
  tones: Tones,
  shadeOpacity: number,
): string {
  const snowCap = drawSnowCap(context, shape.baseY);
  const snowTones = context.getTones(WHITE);
  const outcrops = snowCap && shape.isCraggy ? drawFacets(context, shape, [0.12, 0.4]) : '';
  const drawInTone = (tone: keyof Tones) =>
    `<g fill="${tones[tone]}">${area}<g fill="${snowTones[tone]}">${snowCap}</g>${outcrops}</g>`;
  const faces =
    drawInTone('lit') +
    applyOpacity(applyClip(drawInTone('shade'), drawShadedFaces(context, shape)), shadeOpacity);

  if (shape.isCraggy) {
    const facets = drawFacets(context, shape, [0, 0.03]) + drawFacets(context, shape, [0.3, 0.6]);
    return faces + applyClip(drawInTone('midtone'), facets);
  }
  const { top } = getBounds(context.points);
  const gullies = applyGradient(drawGullies(context, shape), top, shape.baseY, [tones.shade, tones.midtone]);
  return faces + applyOpacity(gullies, 0.3);
}

function drawTerrain(context: LayerContext, style: TerrainStyle): string {
  const { points, horizonY, getTones, accentColor } = context;
  const { defaultColor, refineEdge, shadeOpacity, isCraggy = false, hasCanopy } = style;
  const { left, width, top, bottom } = getBounds(points);
  const baseY = context.base ?? Math.max(horizonY, bottom);
  const tones = getTones(context.color ?? defaultColor);
  const outline = refineEdge(points);
  // The margins cover the parts of a roughened outline that lie outside the bounds of its control points.
  const area = drawRectangle(left - 40, top - 80, width + 80, baseY - top + 81);
  const faces = drawFaces(context, { baseY, isCraggy, refineEdge }, area, tones, shadeOpacity);
  const canopy = hasCanopy ? drawCanopy(context, outline, baseY, tones) : { edge: '', texture: '' };

  const silhouette = drawPolygon([
    ...outline,
    createPoint(getPoint(points, -1).x, baseY + 1),
    createPoint(getPoint(points, 0).x, baseY + 1),
  ]);
  const surface = faces + canopy.texture + drawBaseFade(context, area, baseY, tones);
  const shore = accentColor
    ? drawEllipse(left + width / 2, baseY, width * 0.52, 5, getTones(accentColor).lit)
    : '';
  return addWaterline(applyClip(surface, silhouette + canopy.edge), baseY, context) + shore;
}

export function drawMountain(context: LayerContext): string {
  const refineEdge = (points: Point[]) => roughenPolyline(points, 0.12, context.random);
  return drawTerrain(context, { defaultColor: '#7a86c0', refineEdge, shadeOpacity: 1, isCraggy: true });
}

export function drawVolcano(context: LayerContext): string {
  const refineEdge = (points: Point[]) => roughenPolyline(points, 0.04, context.random);
  return drawTerrain(context, { defaultColor: '#7f7cb8', refineEdge, shadeOpacity: 0.95, isCraggy: true });
}

export function drawHill(context: LayerContext): string {
  return drawTerrain(context, {
    defaultColor: MATERIAL_COLORS.grass,
    refineEdge: smoothPolyline,
    shadeOpacity: 0.42,
  });
}

export function drawForest(context: LayerContext): string {
  const refineEdge = (points: Point[]) => smoothPolyline(points, 2);
  return drawTerrain(context, {
    defaultColor: MATERIAL_COLORS.bush,
    refineEdge,
    shadeOpacity: 0.42,
    hasCanopy: true,
  });
}
