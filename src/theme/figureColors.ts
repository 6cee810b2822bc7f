/** The band of a range figure. Each has a contrast of 3 against the scale in both schemes. */
export const RANGE_COLORS = { temperature: '#DB5A1A', humidity: '#2585D0' };

/** The sky's color at each hour, consistent with `getSkyPhase`. */
export const DAY_SKY_STOPS: readonly (readonly [hour: number, color: string])[] = [
  [0, '#0B1338'],
  [4, '#1E2A66'],
  [5.2, '#7A5C96'],
  [6, '#F6A97C'],
  [7.2, '#B5DDF6'],
  [13, '#5DB2F0'],
  [18.4, '#A9D6F4'],
  [19.7, '#F49A62'],
  [20.7, '#84528C'],
  [21.8, '#1E2A66'],
  [24, '#0B1338'],
];

export const ACTIVITY_COLORS = {
  sun: '#FFD650',
  sunHalo: '#FFF4C2',
  moon: '#FDF3D3',
  highlight: '#D6FBFF',
};
