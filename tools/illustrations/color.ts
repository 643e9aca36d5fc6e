export const WHITE = '#ffffff';

function readChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}

function formatChannel(value: number): string {
  return Math.round(Math.min(255, Math.max(0, value)))
    .toString(16)
    .padStart(2, '0');
}

function combineChannels(
  first: string,
  second: string,
  combine: (first: number, second: number) => number,
): string {
  const channels = [1, 3, 5].map((offset) =>
    combine(readChannel(first, offset), readChannel(second, offset)),
  );
  return `#${channels.map(formatChannel).join('')}`;
}

export function mixColors(first: string, second: string, secondWeight: number): string {
  return combineChannels(first, second, (start, end) => start + (end - start) * secondWeight);
}

export function multiplyColors(first: string, second: string): string {
  return combineChannels(first, second, (base, tint) => (base * tint) / 255);
}

/** Returns the perceived brightness, from 0 to 1. */
export function getLuma(color: string): number {
  return (0.3 * readChannel(color, 1) + 0.59 * readChannel(color, 3) + 0.11 * readChannel(color, 5)) / 255;
}

export function addAlpha(color: string, opacity: number): string {
  return color + formatChannel(opacity * 255);
}
