// The weight is part of the family name: `fontWeight` would make Android use the system font.
const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const tokens = {
  fonts,
  typography: {
    title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
    heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
    header: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
    label: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
    secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  },
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { input: 10, button: 14, card: 16, pill: 20, sheet: 24, panel: 40, round: 999 },
  sizes: { button: 52, input: 48, touchTarget: 44, contentMaxWidth: 640 },
  shadows: {
    card: { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.05)' },
    floating: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.22)' },
  },
  opacities: { pressed: 0.65, disabled: 0.45 },
  durationsMs: { short: 150, long: 250 },
};
