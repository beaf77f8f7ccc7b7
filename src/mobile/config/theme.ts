import type {
  DisasterEvent,
  DisplayRating,
  TaskStatus,
} from '@standfast/domain';
import type { TextStyle } from 'react-native';

export const colors = {
  primary: '#2563eb',
  primaryDark: '#1e40af',
  primaryTint: '#dbeafe',
  primaryBorder: '#bfdbfe',
  primarySurface: '#eff6ff',
  selected: '#1e3a8a',
  navy: '#1a365d',
  background: '#f8fafc',
  card: '#ffffff',
  border: '#d8dfe8',
  divider: '#e8edf3',
  skeleton: '#e2e8f0',
  text: '#1f2937',
  textSecondary: '#5b6472',
  textOnDark: '#ffffff',
  textOnDarkSecondary: '#eff6ff',
  iconSecondary: '#8593a8',
  danger: '#b91c1c',
  headerControl: 'rgba(255, 255, 255, 0.18)',
  areaFill: 'rgba(37, 99, 235, 0.1)',
  photoBackdrop: '#0b1220',
} as const;

export interface ToneColors {
  /** For shapes: pins, bars and icons. */
  fill: string;
  /** A strong background, and the text colour that has 4.5:1 contrast on it. */
  solid: string;
  onSolid: string;
  /** A pale background, and the text colour that has 4.5:1 contrast on it. */
  tint: string;
  onTint: string;
}

export const tones = {
  green: {
    fill: '#059669',
    solid: '#047857',
    onSolid: '#ffffff',
    tint: '#d1fae5',
    onTint: '#065f46',
  },
  yellow: {
    fill: '#f59e0b',
    solid: '#fbbf24',
    onSolid: '#451a03',
    tint: '#fef3c7',
    onTint: '#92400e',
  },
  red: {
    fill: '#dc2626',
    solid: '#dc2626',
    onSolid: '#ffffff',
    tint: '#fee2e2',
    onTint: '#991b1b',
  },
  grey: {
    fill: '#64748b',
    solid: '#64748b',
    onSolid: '#ffffff',
    tint: '#f1f5f9',
    onTint: '#475569',
  },
  blue: {
    fill: '#2563eb',
    solid: '#2563eb',
    onSolid: '#ffffff',
    tint: '#dbeafe',
    onTint: '#1e40af',
  },
  violet: {
    fill: '#7c3aed',
    solid: '#7c3aed',
    onSolid: '#ffffff',
    tint: '#ede9fe',
    onTint: '#5b21b6',
  },
} as const satisfies Record<string, ToneColors>;
export type Tone = keyof typeof tones;

/** Each name is both the font's file name (Android) and its PostScript name (iOS). */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  link: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  chip: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  axis: { fontFamily: fonts.medium, fontSize: 11.5, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { sm: 6, md: 12, lg: 20, full: 999 } as const;

export const sizes = {
  button: 52,
  touchTarget: 48,
  chip: 40,
  iconTile: 44,
  smallIconTile: 36,
} as const;

export const iconSizes = {
  xs: 14,
  sm: 18,
  md: 22,
  lg: 28,
  xl: 44,
  xxl: 52,
} as const;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.12)',
  floating: '0 2px 6px rgba(15, 23, 42, 0.24)',
} as const;

export const PRESSED_OPACITY = 0.65;

export const MAX_FONT_SCALE = 2;

/** Limits enlarged text in bars that do not scroll, and in controls of a fixed width. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const RATING_TONES: Record<DisplayRating, Tone> = {
  green: 'green',
  yellow: 'yellow',
  red: 'red',
  unassessed: 'grey',
};

/** For bars and rings, where a lighter grey lets the rated shares stand out. */
export const RATING_CHART_COLORS: Record<DisplayRating, string> = {
  green: tones.green.fill,
  yellow: tones.yellow.fill,
  red: tones.red.fill,
  unassessed: '#94a3b8',
};

export const EVENT_STATUS_TONES: Record<DisasterEvent['status'], Tone> = {
  active: 'blue',
  closed: 'grey',
};

export const TASK_STATUS_TONES: Record<TaskStatus, Tone> = {
  draft: 'grey',
  allocated: 'blue',
  accepted: 'blue',
  inProgress: 'blue',
  completed: 'violet',
  verified: 'violet',
  declined: 'yellow',
  cancelled: 'grey',
};
