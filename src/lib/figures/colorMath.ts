const CHANNEL_INDEXES = [0, 1, 2];

export function getChannel(color: string, channelIndex: number): number {
  return parseInt(color.slice(1 + 2 * channelIndex, 3 + 2 * channelIndex), 16);
}

/** Maps the red, green and blue values (0–255) of a #RRGGBB color. */
export function mapChannels(
  color: string,
  mapChannel: (value: number, channelIndex: number) => number,
): string {
  const digits = CHANNEL_INDEXES.map((channelIndex) => {
    const value = Math.round(mapChannel(getChannel(color, channelIndex), channelIndex));
    return Math.min(255, value).toString(16).padStart(2, '0');
  });
  return `#${digits.join('').toUpperCase()}`;
}

export function mixColors(startColor: string, endColor: string, fraction: number): string {
  return mapChannels(
    startColor,
    (value, channelIndex) => value + (getChannel(endColor, channelIndex) - value) * fraction,
  );
}
