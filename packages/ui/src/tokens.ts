export const colors = {
  background: '#F2F3F4',
  card: '#FFFFFF',
  border: '#DEDDE3',
  controlBorder: '#85869F',
  text: '#020035',
  muted: '#4A4D6E',
  primary: '#C43D00',
  onColor: '#FFFFFF',
  success: '#15803D',
  danger: '#B91C1C',
  warning: '#92400E',
  scrim: 'rgba(2, 0, 53, 0.5)',
};
export type Color = keyof typeof colors;

/** The pale ground on which each colour keeps a contrast of 4.5. */
export const tints = {
  muted: '#E7E7ED',
  primary: '#FFF0E8',
  success: '#ECFDF3',
  danger: '#FEE2E2',
  warning: '#FEF3C7',
};
export type Tone = keyof typeof tints;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 32 };
export const radius = { card: 12, pill: 999 };
export const heights = { tappable: 44, input: 48, button: 52, open: 76 };

export const shadows = {
  card: '0 1px 3px rgba(2, 0, 53, 0.08)',
  floating: '0 6px 20px rgba(2, 0, 53, 0.25)',
};

export const fontFamily = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const face = (
  fontSize: number,
  lineHeight: number,
  weight: keyof typeof fontFamily
) => ({
  fontSize,
  lineHeight,
  fontFamily: fontFamily[weight],
});

export const typography = {
  caption: face(12, 16, 'semibold'),
  small: face(14, 20, 'regular'),
  label: face(14, 20, 'semibold'),
  body: face(16, 24, 'regular'),
  strong: face(16, 24, 'semibold'),
  heading: face(18, 24, 'semibold'),
  title: face(20, 28, 'bold'),
  large: face(24, 32, 'bold'),
  display: face(30, 36, 'bold'),
};

export const pressedLook = { opacity: 0.7 };
