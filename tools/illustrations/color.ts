export const WHITE = '#ffffff';

const MAX_CHANNEL_VALUE = 255;
/** The index of each channel's two digits in "#rrggbb". */
const CHANNEL_OFFSETS = { red: 1, green: 3, blue: 5 };

function readChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}

function formatChannel(value: number): string {
  return Math.round(Math.min(MAX_CHANNEL_VALUE, Math.max(0, value)))
    .toString(16)
    .padStart(2, '0');
}

function combineChannels(
  first: string,
  second: string,
  combine: (first: number, second: number) => number,
): string {
  const channels = Object.values(CHANNEL_OFFSETS).map((offset) =>
    combine(readChannel(first, offset), readChannel(second, offset)),
  );
  return `#${channels.map(formatChannel).join('')}`;
}

export function mixColors(first: string, second: string, secondWeight: number): string {
  return combineChannels(first, second, (start, end) => start + (end - start) * secondWeight);
}

export function multiplyColors(first: string, second: string): string {
  return combineChannels(first, second, (base, tint) => (base * tint) / MAX_CHANNEL_VALUE);
}

/** Returns the perceived brightness, from 0 to 1. */
export function getLuma(color: string): number {
  const { red, green, blue } = CHANNEL_OFFSETS;
  const weightedSum =
    0.3 * readChannel(color, red) + 0.59 * readChannel(color, green) + 0.11 * readChannel(color, blue);
  return weightedSum / MAX_CHANNEL_VALUE;
}

export function addAlpha(color: string, opacity: number): string {
  return color + formatChannel(opacity * MAX_CHANNEL_VALUE);
}
