import { addAlpha, mixColors, multiplyColors, WHITE } from '../color';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  createFractions,
  createIrregularOutline,
  createPoint,
  getBounds,
  getPoint,
  type Point,
  resamplePolyline,
  smoothPolyline,
  translatePoint,
} from '../geometry';
import type { LayerContext, Tones } from '../layerContext';
import { MATERIAL_COLORS } from '../materials';
import {
  applyClip,
  applyGradient,
  drawEach,
  drawPath,
  drawPolygon,
  drawRepeated,
  strokeGroundLine,
  strokePolyline,
} from '../svg';
import { getFoamColor } from './water';

/** Level ground darkens with this tint, because the palette's blue shadow turns sand and tussock grey. */
const WARM_SHADE = '#c8b098';
const SHALLOWS_COLOR = '#c8fbe2';

function drawAreaBelow(edge: Point[]): string {
  return drawPolygon([
    ...edge,
    createPoint(getPoint(edge, -1).x, CANVAS_HEIGHT),
    createPoint(getPoint(edge, 0).x, CANVAS_HEIGHT),
  ]);
}

function drawLevelSurface(
  shape: string,
  tones: Tones,
  { points, palette, horizonY, random }: LayerContext,
): string {
  const { top } = getBounds(points);
  const farColor = mixColors(tones.lit, palette.sky[3], top - horizonY < 60 ? 0.28 : 0);
  const streaks = drawRepeated(12, (fraction, index) => {
    const width = random(160, 320) * (1 + fraction);
    const start = `M${random(-150, CANVAS_WIDTH - 100)} ${top + 20 + (CANVAS_HEIGHT - top) * fraction ** 1.4}`;
    return drawPath(
      `${start}q${width * 0.4} ${-width * 0.07} ${width} 0q${-width / 2} ${width * 0.02} ${-width} 0`,
      index % 2 ? addAlpha(tones.shade, 0.16) : addAlpha(tones.highlight, 0.4),
    );
  });
  return (
    applyGradient(shape, top, CANVAS_HEIGHT, [farColor, tones.lit, tones.midtone]) + applyClip(streaks, shape)
  );
}

export function drawGround(context: LayerContext): string {
  const { points, color = MATERIAL_COLORS.grass, random, getTones } = context;
  const tones = getTones(color);
  const { top } = getBounds(points);
  const shape = drawAreaBelow(smoothPolyline(points));
  const shadeColor = mixColors(multiplyColors(tones.lit, WARM_SHADE), tones.shade, 0.45);
  const undulations = drawEach([0.2, 0.45, 0.75], (depth, index) => {
    const [crestY, amplitude] = [top + (CANVAS_HEIGHT - top) * depth, 12 + depth * 50];
    const crest = createFractions(4).map((fraction, vertexIndex) =>
      createPoint(
        CANVAS_WIDTH * fraction,
        crestY + amplitude * random(0.3, 1) * (-1) ** (index + vertexIndex),
      ),
    );
    return applyGradient(drawAreaBelow(crest), crestY - amplitude, crestY + 170, [
      addAlpha(shadeColor, 0.2 + depth * 0.3),
      addAlpha(shadeColor, 0.05),
    ]);
  });
  return drawLevelSurface(shape, tones, context) + applyClip(undulations, shape);
}

/** Draws sand below a shoreline, with shallows and foam on the seaward side. */
export function drawBeach(context: LayerContext): string {
  const { points, color = MATERIAL_COLORS.sand, palette, random, getTones } = context;
  const tones = getTones(color);
  const shoreline = smoothPolyline(points);
  const createWaveLine = (amplitude: number) =>
    smoothPolyline(
      resamplePolyline(smoothPolyline(points, 2), 60).map((point) =>
        translatePoint(point, random(-amplitude, amplitude), random(-amplitude, amplitude)),
      ),
    );
  const shallowColor = addAlpha(mixColors(getTones(SHALLOWS_COLOR).lit, palette.water[0], 0.25), 0.24);
  const foamColor = getFoamColor(context);
  const shallows = drawEach([230, 140, 70], (width) =>
    strokeGroundLine(createWaveLine(5), shallowColor, width),
  );
  const foam = strokeGroundLine(createWaveLine(9), foamColor, 40) + strokePolyline(shoreline, foamColor, 10);
  const sand = drawAreaBelow(shoreline);
  const skyReflection = drawEach([420, 240], (width) =>
    strokeGroundLine(createWaveLine(12), addAlpha(palette.sky[3], 0.13), width),
  );
  const wetSand = strokePolyline(
    createWaveLine(8),
    addAlpha(mixColors(multiplyColors(tones.lit, WARM_SHADE), palette.water[0], 0.2), 0.6),
    50,
  );
  return (
    shallows +
    foam +
    drawLevelSurface(
      sand,
      { ...tones, highlight: tones.lit, midtone: multiplyColors(tones.lit, '#fadcb8') },
      context,
    ) +
    applyClip(skyReflection + wetSand, sand)
  );
}

/** Draws a rounded, level area such as a sandbar or a field. */
export function drawPatch({
  points,
  color = MATERIAL_COLORS.sand,
  foam,
  random,
  getTones,
}: LayerContext): string {
  const outline = createIrregularOutline(points, random);
  const { top, bottom } = getBounds(outline);
  const { lit, midtone } = getTones(color);
  const shallows = foam
    ? drawEach([130, 60], (width) =>
        strokeGroundLine(outline, addAlpha(getTones(SHALLOWS_COLOR).lit, 0.25), width),
      ) + strokePolyline(outline, getTones(WHITE).lit, 8)
    : '';
  return shallows + applyGradient(drawPolygon(outline), top, bottom, [lit, lit, midtone]);
}
