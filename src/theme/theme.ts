import type { TextStyle } from 'react-native';
import type { AccentColor } from '../domain/records/category';

const LIGHT_COLORS = {
  background: '#f9fafb',
  surface: '#ffffff',
  /** A control that sits on `fill`, such as the selected segment. */
  raised: '#ffffff',
  fill: '#eef0f4',
  border: '#e5e7eb',
  text: '#111827',
  muted: '#5f6675',
  primary: '#4f46e5',
  primaryContainer: '#eef2ff',
  onPrimary: '#ffffff',
  positive: '#047857',
  negative: '#dc2626',
  warning: '#b45309',
  inverseSurface: '#1f2430',
  inverseText: '#f3f4f6',
  inversePrimary: '#a5b4fc',
  backdrop: '#0b0d1273',
  pressed: '#11182714',
  shadow: '#11182740',
  switchTrack: '#8b93a1',
  switchThumb: '#ffffff',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0b0d12',
  surface: '#171a21',
  raised: '#363c4a',
  fill: '#20242e',
  border: '#262a35',
  text: '#f3f4f6',
  muted: '#9ca3af',
  primary: '#818cf8',
  primaryContainer: '#1e2140',
  onPrimary: '#0b0d12',
  positive: '#34d399',
  negative: '#f87171',
  warning: '#fbbf24',
  inverseSurface: '#e5e7eb',
  inverseText: '#111827',
  inversePrimary: '#4338ca',
  backdrop: '#000000a6',
  pressed: '#f3f4f61a',
  shadow: '#00000080',
  switchTrack: '#636b7b',
  switchThumb: '#ffffff',
};

/** For icons and charts, never for text. */
const ACCENTS: Record<AccentColor, string> = {
  indigo: '#6366f1',
  blue: '#3b82f6',
  cyan: '#06b6d4',
  teal: '#14b8a6',
  emerald: '#10b981',
  lime: '#65a30d',
  amber: '#f59e0b',
  orange: '#f97316',
  rose: '#f43f5e',
  pink: '#ec4899',
  violet: '#8b5cf6',
  slate: '#7c8aa0',
};

const TYPOGRAPHY = {
  display: { fontSize: 52, lineHeight: 62, fontWeight: '700', letterSpacing: -1 },
  headline: { fontSize: 40, lineHeight: 48, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.3 },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  key: { fontSize: 22, lineHeight: 28, fontWeight: '500' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '500' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export const LIGHT_THEME = {
  isDark: false,
  colors: LIGHT_COLORS,
  accents: ACCENTS,
  typography: TYPOGRAPHY,
  spacing: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { sm: 8, md: 12, lg: 20, full: 999 },
  sizes: { border: 1, bar: 8, chip: 34, badge: 40, touchTarget: 44, control: 50, fab: 56 },
  iconSizes: { sm: 16, md: 20, lg: 24, xl: 32 },
  opacity: { pressed: 0.7, disabled: 0.45 },
};

export type Theme = typeof LIGHT_THEME;
export type ColorName = keyof Theme['colors'];
export type TextVariant = keyof Theme['typography'];

export const DARK_THEME: Theme = { ...LIGHT_THEME, isDark: true, colors: DARK_COLORS };

/** Returns the `#rrggbb` value `color` at 15% opacity, as the background behind that color. */
export function toTint(color: string): string {
  return `${color}26`;
}
