import { boolean, type InferType, number, object } from 'yup';

import { createPoint, type Point } from './geometry';
import { getMaterialColor } from './materials';

/** Scene files use a 120×100 grid; the renderer works in a 1200×1000 canvas. */
export const GRID_SCALE = 10;

const POINT_PATTERN = /^-?\d*\.?\d+(,-?\d*\.?\d+){1,2}$/;
const gridLengthSchema = number().transform((value: number) => value * GRID_SCALE);

const optionsSchema = object({
  /** Above 0 fades the layer into the distance; below 0 darkens it to a silhouette. */
  haze: number().min(-1).max(1).default(0),
  opacity: number().min(0).max(1),
  /** The y coordinate where terrain ends. */
  base: gridLengthSchema,
  /** The y coordinate of the snow line. */
  snow: gridLengthSchema,
  /** The spacing of horizontal rock bands. */
  strata: gridLengthSchema.positive(),
  /** Scatters this many copies along the points instead of drawing one at each. */
  count: number().integer().positive(),
  /** The maximum downward offset of a scattered copy. */
  spread: gridLengthSchema.default(0),
  flip: boolean().default(false),
  reflect: boolean().default(false),
  foam: boolean().default(false),
}).exact('unknown option: ${properties}');

export interface Layer extends InferType<typeof optionsSchema> {
  source: string;
  type: string;
  color?: string;
  accentColor?: string;
  points: Point[];
}

export function parsePoint(token: string): Point {
  if (!POINT_PATTERN.test(token)) throw new Error(`point must be x,y or x,y,size, received ${token}`);
  const [x = 0, y = 0, size = 0] = token.split(',').map((value) => Number(value) * GRID_SCALE);
  return createPoint(x, y, size);
}

/** Parses `type[:material[:accent]] [option[=value] ...] [x,y[,size] ...]`. */
export function parseLayer(source: string): Layer {
  const [header = '', ...tokens] = source.trim().split(/\s+/);
  const [type = '', ...materials] = header.split(':');
  const [color, accentColor] = materials.map(getMaterialColor);
  const points = tokens.filter((token) => token.includes(',')).map(parsePoint);
  const optionEntries = tokens
    .filter((token) => !token.includes(','))
    .map((token) => (token.includes('=') ? token.split('=') : [token, 'true']));

  return {
    ...optionsSchema.validateSync(Object.fromEntries(optionEntries)),
    source,
    type,
    color,
    accentColor,
    points,
  };
}
