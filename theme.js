import { configureFonts, MD3LightTheme } from 'react-native-paper';

export const colors = {
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  tint: '#EEF2FF',
  page: '#FAFAFA',
  card: '#FFFFFF',
  text: '#111111',
  muted: '#6B7280',
  border: '#E5E5EC',
  divider: '#F1F1F5',
  error: '#DC2626',
  secondary: '#E5E7EB',
  dateRange: '#E3E0FF',
  backdrop: 'rgba(17, 17, 17, 0.4)',
  launchGradient: ['#1D4ED8', '#6D28D9'],
};

/** Colour pairs of badges, icons and notices. */
export const tones = {
  green: { background: '#DCFCE7', foreground: '#166534' },
  indigo: { background: '#EEF2FF', foreground: '#4F46E5' },
  amber: { background: '#FFF1A8', foreground: '#854D0E' },
  red: { background: '#FEE2E2', foreground: '#B91C1C' },
  violet: { background: '#E9CDFF', foreground: '#533E92' },
  grey: { background: '#F1F1F5', foreground: '#505050' },
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  wordmark: 'KaushanScript_400Regular',
};

export const typography = {
  heading: { fontFamily: fonts.bold, fontSize: 24, letterSpacing: -0.5 },
  greeting: { fontFamily: fonts.medium, fontSize: 24, letterSpacing: -0.5 },
  figure: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: -0.4 },
  section: { fontFamily: fonts.semiBold, fontSize: 20, letterSpacing: -0.4 },
  screenTitle: { fontFamily: fonts.medium, fontSize: 20, letterSpacing: -0.4 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, letterSpacing: -0.2 },
  title: { fontFamily: fonts.medium, fontSize: 16, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, letterSpacing: -0.2 },
  label: { fontFamily: fonts.medium, fontSize: 14, letterSpacing: -0.2 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, letterSpacing: -0.2, color: colors.muted },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.regular, fontSize: 12, color: colors.muted },
};

export const spacing = { tiny: 4, small: 8, gap: 12, gutter: 16, section: 24 };

export const radii = { control: 12, panel: 16, card: 20, round: 999 };

export const sizes = {
  touchTarget: 48,
  mainAction: 52,
  header: 56,
  field: 58,
  tabBar: 70,
  maxContentWidth: 680,
  maxKeypadWidth: 400,
  tabletBreakpoint: 768,
  // At `tabletBreakpoint`, this is the width of the smallest phone.
  listWidth: '42%',
};

export const cardShadow = '0 4px 8px rgba(0, 0, 0, 0.05)';

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.tint,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.tint,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    inverseSurface: colors.text,
    inverseOnSurface: colors.onPrimary,
    inversePrimary: colors.dateRange,
    outline: colors.border,
    outlineVariant: colors.divider,
    error: colors.error,
    backdrop: colors.backdrop,
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.card },
  },
};
