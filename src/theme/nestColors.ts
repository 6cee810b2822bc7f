import type { Season, SkyPhase } from '~/types/time';

interface SkyColors {
  zenith: string;
  middle: string;
  horizon: string;
  /** Mixed into distant layers for atmospheric perspective. */
  haze: string;
  /** The sun or the moon. */
  disc: string;
  glow: string;
  cloud: string;
  cloudShade: string;
  text: string;
  /** Multiplied into the colors of the landscape, the soil and the chambers respectively. */
  surfaceLight: string;
  soilLight: string;
  chamberLight: string;
}

export const SKY_COLORS: Record<SkyPhase, SkyColors> = {
  night: {
    zenith: '#090F2E',
    middle: '#1B2B63',
    horizon: '#4A68A8',
    haze: '#1C2860',
    disc: '#FDF3D3',
    glow: '#9DB4F0',
    cloud: '#3C4F8C',
    cloudShade: '#2E407A',
    text: '#F6F7FF',
    surfaceLight: '#7B86BD',
    soilLight: '#A09CB8',
    chamberLight: '#F0E0C6',
  },
  dawn: {
    zenith: '#9FB4E6',
    middle: '#F9CBC4',
    horizon: '#FFE5AE',
    haze: '#DDB4D2',
    disc: '#FFFBE6',
    glow: '#FFE9A3',
    cloud: '#FFEDE3',
    cloudShade: '#F5B8B8',
    text: '#2A2147',
    surfaceLight: '#F5DDD6',
    soilLight: '#F2E3E3',
    chamberLight: '#FFF8F2',
  },
  day: {
    zenith: '#62B6EC',
    middle: '#B2E0F7',
    horizon: '#E6F6F5',
    haze: '#B5D9EE',
    disc: '#FFD851',
    glow: '#FFF7CC',
    cloud: '#FFFFFF',
    cloudShade: '#D9EEFB',
    text: '#0C2A43',
    surfaceLight: '#FFFFFF',
    soilLight: '#FFFFFF',
    chamberLight: '#FFFFFF',
  },
  dusk: {
    zenith: '#282460',
    middle: '#9A4272',
    horizon: '#FFA552',
    haze: '#6B3372',
    disc: '#FFDC8F',
    glow: '#FF9F55',
    cloud: '#E67F80',
    cloudShade: '#A64E7E',
    text: '#FFFFFF',
    surfaceLight: '#DBA9AB',
    soilLight: '#CCB0B5',
    chamberLight: '#FCEBD9',
  },
};

export type SeasonColors = Record<
  | 'mountain'
  | 'mountainPeak'
  | 'farHill'
  | 'nearHill'
  | 'conifer'
  | 'ground'
  | 'groundShade'
  | 'grass'
  | 'foliageShade'
  | 'foliage'
  | 'foliageHighlight'
  | 'primaryAccent'
  | 'secondaryAccent',
  string
>;

/** Colors in daylight. The accents color the flowers, mushrooms, berries and snow. */
export const SEASON_COLORS: Record<Season, SeasonColors> = {
  winter: {
    mountain: '#7F9CC7',
    mountainPeak: '#FFFFFF',
    farHill: '#CFDFF2',
    nearHill: '#E7F0FA',
    conifer: '#3F6B70',
    ground: '#FFFFFF',
    groundShade: '#BBD0E8',
    grass: '#A8916E',
    foliageShade: '#BBD0E8',
    foliage: '#E7F0FA',
    foliageHighlight: '#FFFFFF',
    primaryAccent: '#D63B36',
    secondaryAccent: '#FFFFFF',
  },
  spring: {
    mountain: '#74A5C2',
    mountainPeak: '#FFFFFF',
    farHill: '#A0D19A',
    nearHill: '#B7DE7E',
    conifer: '#4F9A72',
    ground: '#84C452',
    groundShade: '#579A3E',
    grass: '#62AB45',
    foliageShade: '#DE7FA4',
    foliage: '#F5A9C4',
    foliageHighlight: '#FFD6E4',
    primaryAccent: '#EE6A9B',
    secondaryAccent: '#FFFFFF',
  },
  summer: {
    mountain: '#5C9BB3',
    mountainPeak: '#8FBFCF',
    farHill: '#62B083',
    nearHill: '#7CC05F',
    conifer: '#2B7A5C',
    ground: '#489E42',
    groundShade: '#2C7236',
    grass: '#33853B',
    foliageShade: '#1F6B42',
    foliage: '#36914A',
    foliageHighlight: '#6BBA55',
    primaryAccent: '#FFCB2E',
    secondaryAccent: '#6B3D1A',
  },
  autumn: {
    mountain: '#8C8BB0',
    mountainPeak: '#BDB8D1',
    farHill: '#D1A061',
    nearHill: '#E6BF66',
    conifer: '#6B7545',
    ground: '#C2963B',
    groundShade: '#8F6A2B',
    grass: '#A67A2E',
    foliageShade: '#B5421C',
    foliage: '#E37222',
    foliageHighlight: '#F9AC38',
    primaryAccent: '#CF3A24',
    secondaryAccent: '#FBF0DC',
  },
};

export const TREE_COLORS = { bark: '#5E3F2B', barkHighlight: '#87603F' };

export const SNOWFLAKE_COLOR = '#FFFFFF';

export const SOIL_COLORS = {
  mound: '#B07C4C',
  topsoil: '#815334',
  subsoil: '#70452B',
  clay: '#5E3823',
  bedrock: '#492B1C',
  lightGrain: '#C79A68',
  shadow: '#2B170D',
  pebble: '#8C7460',
  pebbleHighlight: '#B39C85',
  root: '#C49A6A',
  frost: '#DCEBFA',
};

export const CHAMBER_COLORS = {
  tunnel: '#D8B17C',
  wall: '#B98A55',
  opening: '#3A1E0F',
  center: '#FFF6E0',
  edge: '#F0D8AC',
  floor: '#D8B17C',
  ant: '#4A210E',
  brood: '#FFFFFF',
  itemOutline: '#7D5229',
  cocoon: '#F5DFAE',
  seed: '#DB9A3D',
  wing: '#E3F2F5',
  leaf: '#D1853F',
  text: '#38210F',
};

export type SoilColors = typeof SOIL_COLORS;
export type ChamberColors = typeof CHAMBER_COLORS;
