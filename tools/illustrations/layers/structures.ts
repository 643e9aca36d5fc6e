import { multiplyColors } from '../color';
import { createFractions, getPoint, interpolatePoints, type Point, translatePoint } from '../geometry';
import type { LayerContext } from '../layerContext';
import { applyGradient, applyOpacity, drawEach, drawPolygon, drawRectangle, strokePolyline } from '../svg';
import { createRibbon } from './ribbons';

/** Returns positions that are evenly spaced on the ground, taking `size` as inversely proportional to distance. */
function createPerspectiveSteps(points: Point[], count: number): Point[] {
  const [farEnd, nearEnd] = [getPoint(points, 0), getPoint(points, 1)];
  return createFractions(count).map((fraction) =>
    interpolatePoints(
      farEnd,
      nearEnd,
      (fraction * farEnd.size) / (fraction * farEnd.size + (1 - fraction) * nearEnd.size),
    ),
  );
}

/** Draws a jetty seen from its deck. The two points are the centre and width of its far and near ends. */
export function drawJetty({ points, color = '#c9a07a', getTones }: LayerContext): string {
  const { highlight, lit, midtone, shade } = getTones(color);
  const postTones = getTones('#7a5a4a');
  const deck = applyGradient(
    drawPolygon(createRibbon(points)),
    getPoint(points, 0).y,
    getPoint(points, 1).y,
    [highlight, lit, midtone],
  );
  const gaps = drawEach(createPerspectiveSteps(points, 22), ({ x, y, size }) =>
    drawRectangle(x - size / 2, y, size, size * 0.008, shade),
  );
  const posts = drawEach(createPerspectiveSteps(points, 6), ({ x, y, size }) =>
    drawEach([-0.54, 0.48], (offset) => {
      const [left, top] = [x + size * offset, y - size * 0.24];
      return (
        applyOpacity(drawRectangle(left, y, size * 0.06, size * 0.3, postTones.shade), 0.3) +
        drawRectangle(left, top, size * 0.06, size * 0.32, postTones.shade) +
        drawRectangle(left, top, size * 0.028, size * 0.32, postTones.lit) +
        drawRectangle(left, top, size * 0.06, size * 0.04, getTones('#fff6e6').lit)
      );
    }),
  );
  return deck + gaps + posts;
}

/** Draws a wharf seen from the side. The two points are the waterline and height of its far and near ends. */
export function drawWharf({ points, color = '#ddd5c6', count = 14, getTones }: LayerContext): string {
  const { lit, shade } = getTones(color);
  const pileTones = getTones(multiplyColors(color, '#b0a0a0'));
  const piles = drawEach(
    createPerspectiveSteps(points, count),
    ({ x, y, size }) =>
      applyOpacity(drawRectangle(x - size * 0.06, y, size * 0.13, size * 0.55, pileTones.shade), 0.35) +
      drawRectangle(x - size * 0.06, y - size * 0.9, size * 0.15, size * 0.9, pileTones.shade) +
      drawRectangle(x - size * 0.06, y - size * 0.9, size * 0.07, size * 0.9, pileTones.lit),
  );
  const createEdge = (elevation: number) =>
    points.map((point) => translatePoint(point, 0, -point.size * elevation));
  const drawBeam = (bottom: number, top: number, tone: string) =>
    drawPolygon([...createEdge(bottom), ...createEdge(top).reverse()], tone);
  return piles + drawBeam(0.78, 0.95, shade) + drawBeam(0.88, 1.04, lit);
}

/** The two points are the ends of the deck; `size` is the height of the towers. */
export function drawSwingBridge({ points, color = '#8a6248', getTones }: LayerContext): string {
  const { lit, shade } = getTones(color);
  const spans = createFractions(23).map((fraction) => {
    const point = interpolatePoints(getPoint(points, 0), getPoint(points, 1), fraction);
    const sag = 4 * fraction * (1 - fraction) * point.size;
    return {
      deck: translatePoint(point, 0, sag * 0.25),
      cable: translatePoint(point, 0, sag * 0.85 - point.size),
    };
  });
  const deckLine = spans.map(({ deck }) => deck);
  return (
    drawEach(spans, ({ deck, cable }) => strokePolyline([deck, cable], shade, 2.2)) +
    strokePolyline(
      spans.map(({ cable }) => cable),
      shade,
      4,
    ) +
    strokePolyline(deckLine, shade, 13) +
    strokePolyline(
      deckLine.map((point) => translatePoint(point, 0, -3)),
      lit,
      6,
    ) +
    drawEach(points, (point) =>
      strokePolyline([translatePoint(point, 0, 20), translatePoint(point, 0, -point.size)], shade, 11),
    )
  );
}

export function drawCable({ points, color = '#33304a', getTones }: LayerContext): string {
  return strokePolyline(points, getTones(color).lit, getPoint(points, 0).size);
}
