export const palette = {
  accent: '#F7941E',
  accentTint: '#FFF5ED',
  accentSoft: '#FEEFDD',
  accentForeground: '#B45309',
  accentOnInverse: '#FFB85C',
  foreground: '#2B2B2B',
  foregroundMuted: '#666666',
  foregroundInverse: '#FFFFFF',
  foregroundInverseMuted: '#CFCFCF',
  surface: '#FFFFFF',
  surfaceInverse: '#2B2B2B',
  canvas: '#F6F6F6',
  divider: '#F0F0F0',
  dividerInverse: '#474747',
  outline: '#E3E3E3',
  // Android reads 'transparent', which is 0, as no colour, and draws the text in black.
  transparent: 'rgba(255, 255, 255, 0)',
  scrim: 'rgba(43, 43, 43, 0.5)',
  statusWarning: '#B45309',
  statusInfo: '#2F6592',
  statusDelivered: '#86408A',
  statusSuccess: '#0F7A4D',
  statusError: '#C62828',
};

// `color` is a key of `palette`.
export const tones = {
  warning: { color: 'statusWarning', backgroundColor: '#FEF7ED' },
  info: { color: 'statusInfo', backgroundColor: '#ECF2F7' },
  delivered: { color: 'statusDelivered', backgroundColor: '#F6EFF7' },
  success: { color: 'statusSuccess', backgroundColor: '#E8F4EF' },
  error: { color: 'statusError', backgroundColor: '#FEF0F0' },
  neutral: { color: 'foregroundMuted', backgroundColor: '#F4F4F4' },
};

export const illustrationColors = {
  orange: { tint: '#FFF1DC', main: '#F7941E', dark: '#B45309' },
  pink: { tint: '#FDECEF', main: '#EE7F95', dark: '#A8384F' },
  blue: { tint: '#E6F1FB', main: '#6FB1E4', dark: '#2F6592' },
  green: { tint: '#E3F5EE', main: '#4DBFA0', dark: '#0F7A4D' },
  violet: { tint: '#EFEBFA', main: '#9D87DB', dark: '#5B44A0' },
  yellow: { tint: '#FBF5D9', main: '#E3BC3B', dark: '#8A6A0B' },
  teal: { tint: '#E1F4F6', main: '#4BB7C5', dark: '#1B6B77' },
};

const createTextStyle = (weight, fontSize, lineHeight) => ({
  fontFamily: `RaftanSans-${weight}`,
  fontSize,
  lineHeight,
});

export const textStyles = {
  display: createTextStyle('Black', 30, 36),
  title: createTextStyle('Bold', 20, 26),
  titleStrong: createTextStyle('Black', 20, 26),
  price: createTextStyle('Black', 18, 22),
  heading: createTextStyle('Bold', 16, 22),
  input: createTextStyle('Regular', 16, 22),
  body: createTextStyle('Regular', 14, 20),
  bodyStrong: createTextStyle('Bold', 14, 20),
  caption: createTextStyle('Regular', 12, 16),
  captionStrong: createTextStyle('Bold', 12, 16),
};

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { chip: 6, control: 8, card: 12, sheet: 20, round: 999 };

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const MAX_FONT_SCALE = 1.6;
export const TRANSITION_MS = 250;
