import { addAlpha, WHITE } from '../color';
import {
  createFractions,
  createPoint,
  getBounds,
  getPoint,
  type Point,
  resamplePolyline,
  roughenPolyline,
  samplePolyline,
  smoothPolyline,
} from '../geometry';
import type { LayerContext, Tones } from '../layerContext';
import {
  applyClip,
  applyGradient,
  applyOpacity,
  drawCircle,
  drawEach,
  drawEllipse,
  drawPolygon,
  drawRectangle,
  drawRepeated,
} from '../svg';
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
    createPoint(left, -50),
    ...roughenPolyline(snowLine, 0.18, random),
    createPoint(right, -50),
  ]);
}

function drawCanopyTexture(
  context: LayerContext,
  outline: Point[],
  baseY: number,
  radius: number,
  tones: Tones,
): string {
  const { random } = context;
  const { width, top } = getBounds(outline);
  return drawRepeated(Math.min(70, (width * (baseY - top)) / (radius * radius * 26)), () => {
    const edge = samplePolyline(outline, random());
    const y = edge.y + radius + (baseY - edge.y) * random() ** 1.5;
    const crowns = drawEach([-1.2, 0, 1.2], (offset) =>
      drawCircle(
        edge.x + offset * radius,
        y + Math.abs(offset) * radius * random(0.2, 0.6),
        radius * random(0.85, 1.2),
      ),
    );
    return applyGradient(crowns, y - radius, y + radius, [
      addAlpha(tones.highlight, 0.55),
      addAlpha(tones.lit, 0),
    ]);
  });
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

function drawTerrain(context: LayerContext, style: TerrainStyle): string {
  const { points, horizonY, random, getTones, accentColor } = context;
  const { left, width, top, bottom } = getBounds(points);
  const baseY = context.base ?? Math.max(horizonY, bottom);
  const shape = { baseY, isCraggy: style.isCraggy ?? false, refineEdge: style.refineEdge };
  const tones = getTones(context.color ?? style.defaultColor);
  const outline = style.refineEdge(points);
  const area = drawRectangle(left - 40, top - 80, width + 80, baseY - top + 81);
  const snowCap = drawSnowCap(context, baseY);
  const outcrops = snowCap && style.isCraggy ? drawFacets(context, shape, [0.12, 0.4]) : '';
  const drawSurface = (tone: keyof Tones) =>
    `<g fill="${tones[tone]}">${area}<g fill="${getTones(WHITE)[tone]}">${snowCap}</g>${outcrops}</g>`;

  let silhouette = drawPolygon([
    ...outline,
    createPoint(getPoint(points, -1).x, baseY + 1),
    createPoint(getPoint(points, 0).x, baseY + 1),
  ]);
  let surface =
    drawSurface('lit') +
    applyOpacity(applyClip(drawSurface('shade'), drawShadedFaces(context, shape)), style.shadeOpacity);
  if (style.isCraggy)
    surface += applyClip(
      drawSurface('midtone'),
      drawFacets(context, shape, [0, 0.03]) + drawFacets(context, shape, [0.3, 0.6]),
    );
  else
    surface += applyOpacity(
      applyGradient(drawGullies(context, shape), top, baseY, [tones.shade, tones.midtone]),
      0.3,
    );
  if (style.hasCanopy) {
    const crownRadius = 9 + Math.max(0, baseY - horizonY) * 0.03 - context.haze * 7;
    silhouette += drawEach(resamplePolyline(outline, crownRadius * 1.5), ({ x, y }) =>
      drawCircle(x, y + crownRadius * random(0, 0.6), crownRadius * random(0.7, 1.35)),
    );
    surface += drawCanopyTexture(context, outline, baseY, crownRadius * 1.2, tones);
  }

  const shore = accentColor
    ? drawEllipse(left + width / 2, baseY, width * 0.52, 5, getTones(accentColor).lit)
    : '';
  return (
    addWaterline(applyClip(surface + drawBaseFade(context, area, baseY, tones), silhouette), baseY, context) +
    shore
  );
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
  return drawTerrain(context, { defaultColor: '#86bf58', refineEdge: smoothPolyline, shadeOpacity: 0.42 });
}

export function drawForest(context: LayerContext): string {
  const refineEdge = (points: Point[]) => smoothPolyline(points, 2);
  return drawTerrain(context, { defaultColor: '#2f8058', refineEdge, shadeOpacity: 0.42, hasCanopy: true });
}
