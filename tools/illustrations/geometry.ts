import type { Random } from './random';

export const CANVAS_WIDTH = 1200;
export const CANVAS_HEIGHT = 1000;
/** Closes a polygon whose top edge must not be visible. */
export const ABOVE_CANVAS_Y = -50;

const MIN_ROUGHENED_SEGMENT_LENGTH = 22;

export interface Point {
  x: number;
  y: number;
  /** Height, width or radius of whatever a layer draws at this point. */
  size: number;
}

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
  width: number;
  height: number;
}

export function createPoint(x: number, y: number, size = 0): Point {
  return { x, y, size };
}

/** A negative `index` counts from the end. */
export function getPoint(points: Point[], index: number): Point {
  const point = points.at(index);
  if (!point) throw new RangeError(`index ${index} is out of range for ${points.length} points`);
  return point;
}

export function translatePoint({ x, y, size }: Point, offsetX: number, offsetY: number): Point {
  return { x: x + offsetX, y: y + offsetY, size };
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    size: start.size + (end.size - start.size) * fraction,
  };
}

/** Returns the point at `fraction` (0 to 1) of a polyline, giving every segment the same weight. */
export function samplePolyline(points: Point[], fraction: number): Point {
  const position = fraction * (points.length - 1);
  return interpolatePoints(
    getPoint(points, Math.floor(position)),
    getPoint(points, Math.ceil(position)),
    position % 1,
  );
}

export function getSegments(points: Point[]): [Point, Point][] {
  return points.slice(1).map((end, index) => [getPoint(points, index), end]);
}

export function getBounds(points: Point[]): Bounds {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  return { left, right, top, bottom, width: right - left, height: bottom - top };
}

/** Returns `count` evenly spaced numbers from 0 to 1 inclusive. */
export function createFractions(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index / Math.max(1, count - 1));
}

/** Inserts vertices so that no segment is longer than `spacing`. */
export function resamplePolyline(points: Point[], spacing: number): Point[] {
  const vertices = getSegments(points).flatMap(([start, end]) => {
    const stepCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / spacing);
    return Array.from({ length: stepCount }, (_, index) => interpolatePoints(start, end, index / stepCount));
  });
  return [...vertices, getPoint(points, -1)];
}

/** Midpoint displacement. `roughness` is the maximum offset as a fraction of the segment length. */
export function roughenPolyline(points: Point[], roughness: number, random: Random): Point[] {
  const subdivideSegment = (start: Point, end: Point): Point[] => {
    const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
    if (Math.hypot(deltaX, deltaY) < MIN_ROUGHENED_SEGMENT_LENGTH) return [end];
    const offset = random(-roughness, roughness);
    const middle = translatePoint(
      interpolatePoints(start, end, random(0.4, 0.6)),
      -deltaY * offset,
      deltaX * offset,
    );
    return [...subdivideSegment(start, middle), ...subdivideSegment(middle, end)];
  };
  return [
    getPoint(points, 0),
    ...getSegments(points).flatMap(([start, end]) => subdivideSegment(start, end)),
  ];
}

function cutCorners(points: Point[]): Point[] {
  return getSegments(points).flatMap(([start, end]) =>
    [0.25, 0.75].map((fraction) => interpolatePoints(start, end, fraction)),
  );
}

/** Chaikin smoothing that keeps both endpoints. */
export function smoothPolyline(points: Point[], iterationCount = 4): Point[] {
  if (iterationCount === 0 || points.length < 3) return points;
  return smoothPolyline(
    [getPoint(points, 0), ...cutCorners(points).slice(1, -1), getPoint(points, -1)],
    iterationCount - 1,
  );
}

function smoothPolygon(points: Point[], iterationCount: number): Point[] {
  if (iterationCount === 0) return points;
  return smoothPolygon(cutCorners([...points, getPoint(points, 0)]), iterationCount - 1);
}

/** Rounds a polygon and perturbs its edge. The last vertex repeats the first. */
export function createIrregularOutline(points: Point[], random: Random): Point[] {
  const { width, height } = getBounds(points);
  const perturbedPoints = smoothPolygon(points, 2).map((point) =>
    translatePoint(point, width * random(-0.03, 0.03), height * random(-0.045, 0.045)),
  );
  const outline = smoothPolygon(perturbedPoints, 3);
  return [...outline, getPoint(outline, 0)];
}
