import { createHash } from 'node:crypto';

import { addAlpha } from './color';
import { createFractions, type Point } from './geometry';

/** A length on level ground appears this many times shorter along the y axis than along the x axis. */
const GROUND_FORESHORTENING = 2.5;
const REFLECTION_HEIGHT_SCALE = 0.75;

/** IDs are content hashes, so two definitions that share an ID are identical. */
function createElementId(definition: string): string {
  return `id${createHash('sha256').update(definition).digest('hex').slice(0, 12)}`;
}

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

/** A shape without `fill` inherits the fill of its group. */
function formatFill(fill?: string): string {
  return fill ? ` fill="${fill}"` : '';
}

function formatStops(colors: readonly string[]): string {
  return drawEach(
    colors,
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
}

export function drawEach<Item>(
  items: readonly Item[],
  drawItem: (item: Item, index: number) => string,
): string {
  return items.map(drawItem).join('');
}

/** Calls `drawItem` `count` times with a fraction that rises from 0 to 1. */
export function drawRepeated(count: number, drawItem: (fraction: number, index: number) => string): string {
  return drawEach(createFractions(Math.round(count)), drawItem);
}

export function drawPolygon(points: Point[], fill?: string): string {
  return `<polygon points="${formatPoints(points)}"${formatFill(fill)}/>`;
}

export function drawPath(pathData: string, fill?: string): string {
  return `<path d="${pathData}"${formatFill(fill)}/>`;
}

export function strokePath(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function strokePolyline(points: Point[], color: string, width: number): string {
  return strokePath(`M${formatPoints(points)}`, color, width);
}

/** Strokes a line that lies on level ground: perspective makes its horizontal runs thinner. */
export function strokeGroundLine(points: Point[], color: string, width: number): string {
  const stretchedPoints = points.map((point) => ({ ...point, y: point.y * GROUND_FORESHORTENING }));
  return applyTransform(
    strokePolyline(stretchedPoints, color, width),
    `scale(1 ${1 / GROUND_FORESHORTENING})`,
  );
}

export function drawRectangle(x: number, y: number, width: number, height: number, fill?: string): string {
  return drawPath(`M${x} ${y}h${width}v${height}h${-width}z`, fill);
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number, fill?: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}"${formatFill(fill)}/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill?: string): string {
  return drawEllipse(x, y, radius, radius, fill);
}

/** Draws an ellipse that fades from `opacity` at its centre to transparent. `center.size` is its x radius. */
export function drawGlow(center: Point, color: string, opacity: number, aspectRatio = 1): string {
  const stops = formatStops([1, 0.75, 0.38, 0.12, 0].map((weight) => addAlpha(color, opacity * weight)));
  const id = createElementId(stops);
  const ellipse = drawEllipse(center.x, center.y, center.size, center.size / aspectRatio, `url(#${id})`);
  return `<radialGradient id="${id}">${stops}</radialGradient>${ellipse}`;
}

/** Fills `shapes` with a vertical gradient that runs from `topY` to `bottomY`. */
export function applyGradient(
  shapes: string,
  topY: number,
  bottomY: number,
  colors: readonly string[],
): string {
  const definition = `gradientUnits="userSpaceOnUse" x2="0" y1="${topY}" y2="${bottomY}">${formatStops(colors)}`;
  const id = createElementId(definition);
  return `<linearGradient id="${id}" ${definition}</linearGradient><g fill="url(#${id})">${shapes}</g>`;
}

export function applyClip(markup: string, clipShapes: string): string {
  const id = createElementId(clipShapes);
  return `<clipPath id="${id}">${clipShapes}</clipPath><g clip-path="url(#${id})">${markup}</g>`;
}

export function applyOpacity(markup: string, opacity: number): string {
  return `<g opacity="${opacity}">${markup}</g>`;
}

export function applyTransform(markup: string, transform: string): string {
  return `<g transform="${transform}">${markup}</g>`;
}

/** Mirrors `markup` below `axisY`, foreshortened as on water. */
export function drawReflection(markup: string, axisY: number, opacity = 0.26): string {
  const transform = `translate(0 ${axisY * (1 + REFLECTION_HEIGHT_SCALE)}) scale(1 ${-REFLECTION_HEIGHT_SCALE})`;
  return applyOpacity(applyTransform(markup, transform), opacity);
}
