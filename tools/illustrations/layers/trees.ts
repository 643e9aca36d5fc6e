import { addAlpha } from '../color';
import { createFractions, createPoint, type Point, translatePoint } from '../geometry';
import type { LayerContext } from '../layerContext';
import { MATERIAL_COLORS } from '../materials';
import {
  applyTransform,
  drawEach,
  drawEllipse,
  drawPath,
  drawRepeated,
  strokePath,
  strokePolyline,
} from '../svg';
import { drawCrowns } from './foliage';

type CrownLayout = [x: number, y: number, radius: number][];

const BARK_COLOR = '#6b4c42';
const GROUND_SHADOW = drawEllipse(0, 1, 22, 2.6, '#1c204030');
const ROUND_CROWNS: CrownLayout = [
  [0, -76, 28],
  [-21, -52, 26],
  [22, -50, 26],
];
const SPREADING_CROWNS: CrownLayout = [
  [-4, -84, 24],
  [-34, -74, 22],
  [30, -76, 23],
  [-58, -56, 19],
  [56, -58, 20],
  [-18, -62, 19],
  [18, -60, 18],
];
const CABBAGE_TREE_HEADS: CrownLayout = [
  [-20, -66, 19],
  [2, -82, 20],
  [22, -62, 18],
];

function drawBranches(layout: CrownLayout, color: string, width: number): string {
  return (
    GROUND_SHADOW +
    drawEach(layout, ([x, y]) => strokePath(`M${x * 0.06} 0Q${-x * 0.05} ${y * 0.6} ${x} ${y}`, color, width))
  );
}

function drawBroadleafTree(context: LayerContext, layout: CrownLayout, branchWidth: number): string {
  const crowns = layout.map(([x, y, radius]) =>
    createPoint(x + radius * context.random(-0.15, 0.15), y, radius),
  );
  return drawBranches(layout, context.getTones(BARK_COLOR).shade, branchWidth) + drawCrowns(crowns, context);
}

export function drawTree(context: LayerContext): string {
  return drawBroadleafTree(context, ROUND_CROWNS, 5);
}

export function drawPohutukawa(context: LayerContext): string {
  return drawBroadleafTree({ ...context, color: '#2c7354', accentColor: '#f0304f' }, SPREADING_CROWNS, 3.6);
}

export function drawRimu(context: LayerContext): string {
  const { random, getTones } = context;
  const barkColor = getTones(BARK_COLOR).shade;
  const crowns = createFractions(8).map((fraction, index) =>
    createPoint(
      (-1) ** index * Math.sqrt(fraction) * random(8, 15),
      -94 + fraction * 46,
      random(6.5, 8) + fraction * 4,
    ),
  );
  const branches = drawEach(crowns, ({ x, y }) => strokePath(`M0 ${y + 12}L${x} ${y + 2}`, barkColor, 1.2));
  return drawPath('M-2.4 0L-.6-90h1.2L2.4 0', barkColor) + branches + drawCrowns(crowns, context);
}

export function drawCabbageTree({ color = '#5da350', random, getTones }: LayerContext): string {
  const { lit, shade } = getTones(color);
  const heads = drawEach(CABBAGE_TREE_HEADS, ([x, y, radius]) =>
    drawRepeated(20, (fraction, index) => {
      const leaf = drawPath(`M0 0L-1.9-6L0 ${-radius * random(0.8, 1.1)}L1.9-6Z`, index % 2 ? lit : shade);
      return applyTransform(leaf, `translate(${x} ${y}) rotate(${fraction * 320 - 160})`);
    }),
  );
  return drawBranches(CABBAGE_TREE_HEADS, getTones('#8a7462').shade, 3) + heads;
}

export function drawPoplar({
  color = MATERIAL_COLORS.gold,
  getTones,
  shadowDirection,
}: LayerContext): string {
  const { lit, midtone } = getTones(color);
  const crown =
    drawPath('M0-6C-20-10-14-70 0-100C14-70 20-10 0-6', lit) +
    drawPath('M0-6C8-30-1-60 0-100C14-70 20-10 0-6', midtone);
  return (
    applyTransform(crown, `scale(${shadowDirection} 1)`) +
    strokePath('M0 0V-20', getTones(BARK_COLOR).shade, 2)
  );
}

export function drawConifer({
  color = MATERIAL_COLORS.beech,
  getTones,
  shadowDirection,
}: LayerContext): string {
  const { lit, shade } = getTones(color);
  const half = 'M-.5-100L13-70H7L20-42H12L27-10H3V0H-.5Z';
  return (
    applyTransform(drawPath(half, shade), `scale(${shadowDirection} 1)`) +
    applyTransform(drawPath(half, lit), `scale(${-shadowDirection} 1)`)
  );
}

export function drawNorfolkPine({ color = '#2a7355', getTones }: LayerContext): string {
  const { midtone, shade } = getTones(color);
  const tiers = drawRepeated(8, (fraction, index) => {
    const [radius, y] = [5 + fraction * 21, -90 + fraction * 70];
    return drawPath(
      `M${-radius} ${y - 5}Q0 ${y - 1} ${radius} ${y - 5}Q0 ${y + 9 + fraction * 4} ${-radius} ${y - 5}`,
      index % 2 ? midtone : shade,
    );
  });
  return GROUND_SHADOW + drawPath('M-2.2 0L0-102L2.2 0', shade) + tiers;
}

/** Draws a lone willow with a leaning trunk and a long, low limb. */
export function drawWillow({ color = MATERIAL_COLORS.gold, random, getTones }: LayerContext): string {
  const barkColor = getTones('#3d2c33').shade;
  const { lit, highlight, midtone } = getTones(color);
  const drawTwig = (start: Point, angle: number, depth: number): string => {
    if (depth === 0)
      return drawEach([midtone, lit, highlight], (tone) =>
        drawEllipse(
          start.x + random(-6, 6),
          start.y + random(-3, 9),
          random(2.6, 5),
          random(2, 3.4),
          addAlpha(tone, 0.9),
        ),
      );
    const length = (4 + depth * 2.6) * random(0.8, 1.15);
    const end = translatePoint(start, Math.sin(angle) * length, -Math.cos(angle) * length);
    return (
      strokePolyline([start, end], barkColor, depth * 0.55) +
      drawEach([-1, 1], (side) => drawTwig(end, angle + side * random(0.3, 0.72), depth - 1))
    );
  };
  const trunk =
    strokePath('M-4 0Q-8-8 0-16T4-36', barkColor, 5.5) +
    strokePath(
      'M4-36Q0-54 4-68M3-32Q-14-40-18-56M4-36Q18-44 22-60M2-18Q26-18 38-38M2-28Q-16-28-28-38',
      barkColor,
      1.9,
    );
  const twigs: [x: number, y: number, angle: number][] = [
    [4, -68, 0],
    [-18, -56, -0.45],
    [22, -60, 0.45],
    [38, -38, 0.7],
    [-28, -38, -0.9],
    [2, -48, -0.3],
    [24, -25, 0.2],
  ];
  return trunk + drawEach(twigs, ([x, y, angle]) => drawTwig(createPoint(x, y), angle, 3));
}
