export const LIGHT_COLORS = {
  page: '#F7FAF8',
  card: '#FFFFFF',
  raised: '#F1F5F9',
  border: '#E5EFE8',
  field: '#F9FFFB',
  fieldBorder: '#64748B',
  text: '#0F172A',
  muted: '#475569',
  placeholder: '#64748B',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  accent: '#047857',
  /** Decorative only: its contrast is too low for text. */
  brand: '#43B05C',
  tint: '#DCFCE7',
  tintBorder: '#86EFAC',
  summary: '#1E293B',
  summaryTile: '#334155',
  onSummary: '#F8FAFC',
  onSummaryMuted: '#CBD5E1',
  summaryFigure: '#FBBF24',
  safe: '#065F46',
  safeSurface: '#DCFCE7',
  caution: '#854D0E',
  cautionSurface: '#FEF9C3',
  danger: '#B91C1C',
  dangerSurface: '#FEE2E2',
  info: '#1E40AF',
  infoSurface: '#DBEAFE',
  sos: '#B91C1C',
  onSos: '#FFFFFF',
  scrim: 'rgba(2, 6, 23, 0.45)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  page: '#0F172A',
  card: '#1E293B',
  raised: '#334155',
  border: '#2B3A50',
  field: '#162033',
  fieldBorder: '#94A3B8',
  text: '#F8FAFC',
  muted: '#CBD5E1',
  placeholder: '#94A3B8',
  primary: '#43B05C',
  onPrimary: '#0F172A',
  accent: '#86EFAC',
  brand: '#43B05C',
  tint: '#14432F',
  tintBorder: '#2F7D50',
  summary: '#020617',
  summaryTile: '#1E293B',
  onSummary: '#F8FAFC',
  onSummaryMuted: '#CBD5E1',
  summaryFigure: '#FBBF24',
  safe: '#A7F3D0',
  safeSurface: '#065F46',
  caution: '#FDE68A',
  cautionSurface: '#713F12',
  danger: '#FECACA',
  dangerSurface: '#7F1D1D',
  info: '#BFDBFE',
  infoSurface: '#1E3A8A',
  sos: '#DC2626',
  onSos: '#FFFFFF',
  scrim: 'rgba(2, 6, 23, 0.7)',
};

export const FONTS = {
  regular: 'Literata-Regular',
  semiBold: 'Literata-SemiBold',
  bold: 'Literata-Bold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 46 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 30 },
  subheading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 25 },
  label: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 19 },
};

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { control: 14, card: 16, panel: 20, pill: 999 };
export const SHADOWS = {
  card: '0 3px 6px rgba(0, 0, 0, 0.06)',
  raised: '0 6px 10px rgba(0, 0, 0, 0.2)',
};
export const MIN_TOUCH_SIZE = 48;
export const TAB_BAR_HEIGHT = 65;
