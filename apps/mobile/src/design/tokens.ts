export const lightColors = {
  background: '#F6F8F7',
  surface: '#FFFFFF',
  fill: '#E9EFED',
  border: '#E0E7E5',
  text: '#14201E',
  textSecondary: '#526562',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF5EA',
  error: '#C22F26',
  errorContainer: '#FDE9E6',
  warning: '#7D5200',
  highlight: '#FFF1C7',
  quoteBorder: '#E6A82E',
  /** The track of a switch that is off, and the handle of a sheet. */
  track: '#C3CFCC',
  thumb: '#FFFFFF',
  scrim: 'rgba(11, 17, 17, 0.45)',
  /** The toast and the capture bar, which are dark in both themes. */
  inverseSurface: '#14201E',
  onInverseSurface: '#EEF6F4',
  inversePrimary: '#34D399',
  inverseError: '#FF8A7D',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#0B1111',
  surface: '#131C1C',
  fill: '#1D2A29',
  border: '#233131',
  text: '#EEF6F4',
  textSecondary: '#9DB2B0',
  primary: '#34D399',
  onPrimary: '#04201A',
  primaryContainer: '#11322A',
  error: '#FF8A7D',
  errorContainer: '#3A1C19',
  warning: '#F5C451',
  highlight: '#372F12',
  quoteBorder: '#E6A82E',
  track: '#3B4D4B',
  thumb: '#EEF6F4',
  scrim: 'rgba(0, 0, 0, 0.6)',
  inverseSurface: '#263635',
  onInverseSurface: '#EEF6F4',
  inversePrimary: '#34D399',
  inverseError: '#FF8A7D',
};

export interface SoftColor {
  background: string;
  foreground: string;
}

export const SOFT_COLOR_NAMES = [
  'blue',
  'green',
  'orange',
  'violet',
  'pink',
  'teal',
  'yellow',
  'gray',
] as const;

export type SoftColorName = (typeof SOFT_COLOR_NAMES)[number];
export type SoftColors = Record<SoftColorName, SoftColor>;

export const lightSoftColors: SoftColors = {
  blue: { background: '#DDE8FB', foreground: '#1F447F' },
  green: { background: '#D9F2E3', foreground: '#1B5A38' },
  orange: { background: '#FBE6D4', foreground: '#7C3F0C' },
  violet: { background: '#ECE2F8', foreground: '#54338A' },
  pink: { background: '#FADFE6', foreground: '#85264A' },
  teal: { background: '#D5EFF0', foreground: '#145257' },
  yellow: { background: '#F5EDC8', foreground: '#62500A' },
  gray: { background: '#E4E9EA', foreground: '#38474A' },
};

export const darkSoftColors: SoftColors = {
  blue: { background: '#1B2C47', foreground: '#B5CEF7' },
  green: { background: '#15342A', foreground: '#A3E2C0' },
  orange: { background: '#3D2915', foreground: '#F4C79C' },
  violet: { background: '#2E2447', foreground: '#D2BEF3' },
  pink: { background: '#41202C', foreground: '#F4B6C9' },
  teal: { background: '#133437', foreground: '#9FDDE0' },
  yellow: { background: '#373112', foreground: '#E6D68C' },
  gray: { background: '#222F30', foreground: '#BFCDCF' },
};

/** `boxShadow` values, for floating controls only. */
export interface Shadows {
  floating: string;
  primary: string;
}

export const lightShadows: Shadows = {
  floating: '0 8px 24px rgba(20, 32, 30, 0.12)',
  primary: '0 8px 20px rgba(4, 120, 87, 0.3)',
};

export const darkShadows: Shadows = {
  floating: '0 8px 24px rgba(0, 0, 0, 0.45)',
  primary: '0 8px 20px rgba(52, 211, 153, 0.14)',
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
  gutter: 16,
} as const;
export const radii = { sm: 6, md: 10, lg: 14, sheet: 24, pill: 999 } as const;
export const durationsMs = { fast: 120, medium: 200, slow: 320 } as const;

export const AVATAR_RADIUS_RATIO = 0.31;
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;
/** Caps text scaling in bars and controls whose height cannot grow. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
