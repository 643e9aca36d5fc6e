import { containsPoint, hasIntersection } from './bounds';
import type { MapSize } from './camera';
import type { MapBounds, MapPoint } from './projection';

/** The area around an anchor that later labels keep clear, since a dot can be drawn there. */
const ANCHOR_FRAME = { x: -3, y: -3, width: 6, height: 6 };

/** A label further above or below its anchor would seem to name something else. */
const MAX_VERTICAL_GAP = 20;

export type LabelSide = 'right' | 'left' | 'bottom' | 'top';

/** A label's size, the screen position that it names, and the distances from that position to try. */
export interface LabelCandidate extends MapSize {
  anchor: MapPoint;
  gaps: readonly number[];
}

export interface LabelLayout {
  side: LabelSide;
  /** The label's rectangle relative to its anchor. */
  frame: MapBounds;
}

function listLayouts({ width, height, gaps }: LabelCandidate): LabelLayout[] {
  const horizontalLayouts = gaps.flatMap((gap): LabelLayout[] => [
    { side: 'right', frame: { x: gap, y: -height / 2, width, height } },
    { side: 'left', frame: { x: -gap - width, y: -height / 2, width, height } },
  ]);
  const verticalLayouts = gaps
    .filter((gap) => gap <= MAX_VERTICAL_GAP)
    .flatMap((gap): LabelLayout[] => [
      { side: 'bottom', frame: { x: -width / 2, y: gap, width, height } },
      { side: 'top', frame: { x: -width / 2, y: -gap - height, width, height } },
    ]);
  return [...horizontalLayouts, ...verticalLayouts];
}

export function translateFrame(frame: MapBounds, anchor: MapPoint): MapBounds {
  return { ...frame, x: anchor.x + frame.x, y: anchor.y + frame.y };
}

function isInsideViewport({ x, y, width, height }: MapBounds, viewport: MapSize): boolean {
  return x >= 0 && y >= 0 && x + width <= viewport.width && y + height <= viewport.height;
}

/**
 * Positions `candidates` in order of priority, in screen points. A label is omitted when it would overlap
 * `obstacles` or an earlier label, or when its anchor is inside `viewport` and the label would not be.
 */
export function layoutLabels<Candidate extends LabelCandidate>(
  candidates: readonly Candidate[],
  obstacles: readonly MapBounds[],
  viewport: MapSize,
): (Candidate & LabelLayout)[] {
  const labelFrames: MapBounds[] = [];
  return candidates.flatMap((candidate) => {
    if (labelFrames.some((frame) => containsPoint(frame, candidate.anchor))) return [];
    const occupiedFrames = [...obstacles, ...labelFrames];
    const getScreenFrame = ({ frame }: LabelLayout) => translateFrame(frame, candidate.anchor);
    const freeLayouts = listLayouts(candidate).filter((layout) => {
      const screenFrame = getScreenFrame(layout);
      return !occupiedFrames.some((frame) => hasIntersection(frame, screenFrame));
    });
    const isAnchorVisible = containsPoint({ x: 0, y: 0, ...viewport }, candidate.anchor);
    const bestLayout = freeLayouts.find(
      (layout) => !isAnchorVisible || isInsideViewport(getScreenFrame(layout), viewport),
    );
    if (!bestLayout) return [];
    labelFrames.push(getScreenFrame(bestLayout), translateFrame(ANCHOR_FRAME, candidate.anchor));
    return [{ ...candidate, ...bestLayout }];
  });
}
