export const WHITE = '#ffffff';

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
  const readChannel = (color: string, offset: number) => parseInt(color.slice(offset, offset + 2), 16);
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

export function addAlpha(color: string, opacity: number): string {
  return color + formatChannel(opacity * 255);
}
