import type { TextStyle } from 'react-native';

export const colors = {
  screen: '#f9f9fb',
  card: '#ffffff',
  recessed: '#f2f2f7',
  border: '#e0e0ea',
  inputBorder: '#8a8a9e',
  accent: '#6c3bff',
  accentPressed: '#4621c0',
  accentTint: '#f3eeff',
  accentBorder: '#e4d6ff',
  onAccent: '#ffffff',
  text: '#111122',
  textSecondary: '#5a5a70',
  placeholder: '#6b6b80',
  inactiveIcon: '#78788c',
  success: '#0d6639',
  warning: '#b45309',
  danger: '#b01515',
  info: '#1d4ed8',
  accentHalo: 'rgba(108, 59, 255, 0.22)',
  infoHalo: 'rgba(29, 78, 216, 0.14)',
  backdrop: 'rgba(17, 17, 34, 0.4)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  accent: { text: colors.accent, fill: colors.accentTint, border: colors.accentBorder },
  success: { text: colors.success, fill: '#edfaf3', border: '#d2f4e1' },
  warning: { text: colors.warning, fill: '#fffbea', border: '#ffeeb2' },
  danger: { text: colors.danger, fill: '#fff1f1', border: '#ffccd1' },
  info: { text: colors.info, fill: '#eff6ff', border: '#dbeafe' },
  neutral: { text: colors.textSecondary, fill: colors.recessed, border: colors.border },
} as const;

export type Tone = keyof typeof tones;

export const FONT_FAMILY = 'Geist';

/** The largest multiple of a text's size that the system's text size setting can reach. */
export const MAX_FONT_SCALE = 2;
/** The same limit for text in a header or another bar that does not scroll. */
export const BAR_FONT_SCALE = 1.4;

export const typography = {
  amount: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.5 },
  pageTitle: { fontSize: 24, lineHeight: 30, fontWeight: '600', letterSpacing: -0.26 },
  sectionTitle: { fontSize: 20, lineHeight: 25, fontWeight: '600', letterSpacing: -0.45 },
  cardTitle: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.41 },
  control: { fontSize: 17, lineHeight: 22, fontWeight: '500', letterSpacing: -0.41 },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400', letterSpacing: -0.24 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '500', letterSpacing: -0.24 },
  metadata: { fontSize: 13, lineHeight: 18, fontWeight: '500', letterSpacing: -0.08 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '500', letterSpacing: 0 },
  groupLabel: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { input: 8, button: 12, card: 16, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, control: 48, readableWidth: 680 } as const;

export const opacities = { pressed: 0.9, disabled: 0.5 } as const;

export const routeLine = { color: colors.accent, width: 4 } as const;

export const floatingShadow = { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.12)' } as const;

/** Centres a column of content on a tablet. */
export const readableColumn = {
  width: '100%',
  maxWidth: sizes.readableWidth,
  alignSelf: 'center',
} as const;
