export const colors = {
  primary: '#233E55',
  onPrimary: '#FFFFFF',
  headerControl: '#425A6E',
  titleRow: '#5D768B',
  page: '#F6F8FA',
  card: '#FFFFFF',
  border: '#E5E7EB',
  fieldBorder: '#C9CFD6',
  tint: '#ECF1F7',
  text: '#242424',
  secondaryText: '#595A5C',
  placeholder: '#6B7280',
  danger: '#A2191F',
  badge: '#D21F26',
  viewfinder: '#1F2933',
  scrim: 'rgba(15, 26, 36, 0.55)',
};

/** Text and background pairs of chips and notices. */
export const tones = {
  success: { text: '#14722F', background: '#ECFDF5' },
  warning: { text: '#B54708', background: '#FFF7ED' },
  info: { text: '#145DA0', background: '#EBF2FF' },
  danger: { text: colors.danger, background: '#F8D2D4' },
  neutral: { text: colors.secondaryText, background: '#F3F4F6' },
};

// One family per weight: Android synthesizes or ignores `fontWeight` on a bundled font.
export const fonts = {
  regular: 'Mulish-Regular',
  semiBold: 'Mulish-SemiBold',
  bold: 'Mulish-Bold',
};

export const typography = {
  brand: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  chip: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { small: 8, field: 10, card: 12, sheet: 16, pill: 24 };

export const sizes = {
  border: 1,
  underline: 3,
  touchTarget: 44,
  listRow: 48,
  button: 48,
  headerRow: 50,
  floatingButton: 60,
  actionCard: 64,
  actionCardWidth: 52,
  smallIcon: 14,
  icon: 18,
  largeIcon: 24,
  featureIcon: 30,
  viewfinder: 124,
  largeViewfinder: 240,
  minListHeight: 112,
  resultStrip: 38,
  borrowerChip: 140,
  signaturePad: 156,
  column: 128,
  narrowColumn: 110,
  progressBar: 8,
  dialog: 360,
  menu: 220,
  content: 720,
  compactWindow: 480,
  tallWindow: 1000,
};

export const shadows = {
  card: '0 1px 3px rgba(16, 24, 40, 0.08)',
  bar: '0 -2px 8px rgba(16, 24, 40, 0.08)',
  floating: '0 4px 12px rgba(16, 24, 40, 0.25)',
};

// Android draws inset shadows from version 10; before it, a button is flat.
export const glosses = {
  primary: 'inset 0 16px 16px -4px #4A6378, inset 0 -16px 16px -4px #1B3144',
  secondary: 'inset 0 -28px 24px -6px #EBF5F4',
  danger: 'inset 0 16px 16px -4px #BE3A40, inset 0 -16px 16px -4px #8A1419',
};

export const opacities = { pressed: 0.65, disabled: 0.45 };
