/** Gradient colors from the low end of a scale to the high end. */
export const SCALE_COLORS = {
  temperature: ['#4F8FEA', '#7CC8B8', '#F6C33B', '#F08A33', '#E04A34'],
  humidity: ['#E6BE78', '#A3CDA0', '#4CC0BE', '#3D96D8', '#3366C8'],
};

/** The sky's color at each hour, in step with `getSkyPhase`. */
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
