/** Colours that are the same in both schemes. */
export const fixedColors = {
  accent: '#bcdc64',
  ink: '#16181b',
  white: '#ffffff',
  focus: '#7676ee',
  gold: '#fed376',
  heroStart: '#241d52',
  heroMiddle: '#414183',
  heroEnd: '#6464cf',
  heroMuted: '#f4f4ff',
} as const;

const lightColors = {
  page: '#f4f4f5',
  inset: '#f4f4f5',
  card: '#ffffff',
  cardBorder: '#efeff1',
  raised: '#ffffff',
  divider: '#e4e4e8',
  outline: '#c9cad0',
  foreground: '#16181b',
  muted: '#55575c',
  primary: '#1b1d21',
  onPrimary: '#ffffff',
  accentTint: '#eaf4cf',
  accentText: '#4f5d2a',
  accentStrong: '#7c9640',
  linkTint: '#e8e8fc',
  link: '#5454a9',
  warningTint: '#ffecdb',
  warning: '#8c501d',
  errorTint: '#fee3e4',
  error: '#b43938',
  success: '#1e6f41',
};

export type SchemeColors = typeof lightColors;

const darkColors: SchemeColors = {
  page: '#16181b',
  inset: '#1b1d21',
  card: '#232529',
  cardBorder: '#2e3137',
  raised: '#2e3137',
  divider: '#35383f',
  outline: '#50535b',
  foreground: '#ffffff',
  muted: '#aaabad',
  primary: '#ffffff',
  onPrimary: '#16181b',
  accentTint: '#343d20',
  accentText: '#d2e897',
  accentStrong: '#86a343',
  linkTint: '#2f2d58',
  link: '#c0c0f7',
  warningTint: '#46301b',
  warning: '#ffb577',
  errorTint: '#4a2222',
  error: '#fe8a89',
  success: '#79dba3',
};

export const schemeColors = {light: lightColors, dark: darkColors};

export type ColorName = keyof SchemeColors | keyof typeof fixedColors;

/** Pastel backgrounds of icon discs. Icons on them use `ink`. */
export const discColors = {
  lavender: '#d5d5fa',
  cream: '#fff1d5',
  rose: '#ffc5d3',
  mint: '#b4f8e5',
  sky: '#cceeff',
  peach: '#ffddc0',
  grey: '#d4d5d6',
} as const;

export const TAB_BAR_HEIGHT = 66;
export const TAB_BAR_INSET = 18;

export const shadows = {
  card: {boxShadow: '0 2px 12px rgba(22, 24, 27, 0.04)'},
  floating: {boxShadow: '0 8px 24px rgba(22, 24, 27, 0.16)'},
} as const;

export const layoutDirections = {
  ltr: {direction: 'ltr'},
  rtl: {direction: 'rtl'},
} as const;
