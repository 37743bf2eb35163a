import type { TextStyle } from 'react-native';

export type Hue =
  'blue' | 'violet' | 'amber' | 'teal' | 'green' | 'red' | 'indigo' | 'pink' | 'slate';

/** `text` has at least 4.5:1 contrast on `tint` and on a card. */
export interface HueColors {
  text: string;
  tint: string;
}

/** Colours that are the same in both themes. */
export const FIXED_COLORS = {
  accent: '#2563EB',
  onAccent: '#FFFFFF',
  successFill: '#047857',
  dangerFill: '#DC2626',
  header: '#0B1E3D',
  headerCircle: 'rgba(59, 130, 246, 0.14)',
  headerText: '#FFFFFF',
  headerSecondaryText: '#B6C2D4',
  headerControl: 'rgba(255, 255, 255, 0.09)',
  headerControlBorder: 'rgba(255, 255, 255, 0.14)',
  headerControlText: '#DCE4F0',
  headerSuccessFill: '#065F46',
  photoControl: 'rgba(11, 30, 61, 0.75)',
  photoBackground: '#000000',
  backdrop: 'rgba(11, 30, 61, 0.55)',
  toastAction: '#93C5FD',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  page: '#F8FAFC',
  card: '#FFFFFF',
  input: '#F8FAFC',
  border: '#E2E8F0',
  strongBorder: '#8494AB',
  text: '#0F172A',
  labelText: '#475569',
  secondaryText: '#5B6B82',
  accentText: '#2563EB',
  accentTint: '#EFF6FF',
  errorText: '#B91C1C',
  toast: '#0F172A',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  hues: Record<Hue, HueColors>;
}

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  colors: LIGHT_COLORS,
  hues: {
    blue: { text: '#1D4ED8', tint: '#E8EDFB' },
    violet: { text: '#6D28D9', tint: '#F0EAFB' },
    amber: { text: '#92400E', tint: '#FEF3C7' },
    teal: { text: '#0F766E', tint: '#E7F1F1' },
    green: { text: '#047857', tint: '#E6F2EE' },
    red: { text: '#B91C1C', tint: '#F8E8E8' },
    indigo: { text: '#4338CA', tint: '#ECEBFA' },
    pink: { text: '#BE185D', tint: '#F9E8EF' },
    slate: { text: '#475569', tint: '#EDEEF0' },
  },
};

export const DARK_THEME: Theme = {
  scheme: 'dark',
  colors: {
    ...FIXED_COLORS,
    page: '#121212',
    card: '#1C1C1E',
    input: '#282828',
    border: '#303034',
    strongBorder: '#737A86',
    text: '#FFFFFF',
    labelText: '#C3CAD5',
    secondaryText: '#A8B0BD',
    accentText: '#60A5FA',
    accentTint: '#1B2A47',
    errorText: '#F98B8B',
    toast: '#34343A',
  },
  hues: {
    blue: { text: '#7DB5FB', tint: '#2C3441' },
    violet: { text: '#B9A2FB', tint: '#353141' },
    amber: { text: '#FBBF24', tint: '#40361F' },
    teal: { text: '#2DD4BF', tint: '#1F3938' },
    green: { text: '#34D399', tint: '#203932' },
    red: { text: '#F98B8B', tint: '#3F2E2F' },
    indigo: { text: '#A0A8FA', tint: '#313241' },
    pink: { text: '#F58CC2', tint: '#3F2E38' },
    slate: { text: '#B4BFCE', tint: '#34363A' },
  },
};

/** The header is dark in both themes. */
export const HEADER_HUES = DARK_THEME.hues;

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 29, fontWeight: '800', letterSpacing: -0.4 },
  sheetTitle: { fontSize: 19, lineHeight: 24, fontWeight: '800', letterSpacing: -0.3 },
  price: { fontSize: 17, lineHeight: 22, fontWeight: '800', letterSpacing: -0.2 },
  cardTitle: { fontSize: 16, lineHeight: 21, fontWeight: '700', letterSpacing: -0.2 },
  section: { fontSize: 15, lineHeight: 20, fontWeight: '800' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '700', letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  label: { fontSize: 13, lineHeight: 17, fontWeight: '700' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export const RADII = { badge: 7, chip: 10, input: 12, button: 14, card: 16, tabBar: 20, sheet: 24 };

export const SIZES = {
  gutter: 14,
  headerGutter: 16,
  cardGap: 8,
  touchTarget: 44,
  avatar: 44,
  control: 50,
  addButton: 56,
  tabBar: 66,
  tabBarMargin: 12,
  diaryHour: 112,
};

export const SHADOWS = {
  floating: '0 8px 24px rgba(11, 30, 61, 0.16)',
  addButton: '0 6px 16px rgba(37, 99, 235, 0.38)',
};

export const MOTION = {
  pressScale: 0.96,
  spring: { damping: 22, stiffness: 280, mass: 0.6, overshootClamping: true },
  highlightMs: 2_000,
};

export const MAX_FONT_SCALE = 2;

/** Caps text scaling in bars and headers, which share the screen with the content. */
export const COMPACT_FONT_SCALE = 1.3;
