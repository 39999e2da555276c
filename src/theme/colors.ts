export type Tone = 'neutral' | 'accent' | 'info' | 'completed' | 'success' | 'danger';

/** Colours that are the same in both colour schemes. */
export const fixedColors = {
  primary: '#F59E0B',
  primaryGlow: '#F59E0B59',
  onPrimary: '#0D1527',
  heroStart: '#2563EB',
  heroEnd: '#1E3A8A',
  onHero: '#FFFFFF',
  heroTint: '#FFFFFF29',
  heroTrack: '#FFFFFF3D',
  paper: '#FFFFFF',
  onPaper: '#0D1527',
  paperBorder: '#CBD5E1',
  scrim: '#000000A6',
  mediaBackground: '#000000',
  onMedia: '#FFFFFF',
};

export type Colors = typeof fixedColors &
  Record<Tone | 'background' | 'card' | 'inset' | 'border' | 'text' | 'muted', string>;

export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0D1527',
  card: '#1A2744',
  inset: '#162035',
  border: '#2D3F63',
  text: '#E2E8F0',
  muted: '#94A3B8',
  neutral: '#A8B5C8',
  accent: '#FBBF24',
  info: '#7DB7FF',
  completed: '#C4B5FD',
  success: '#4ADE80',
  danger: '#FB8585',
};

export const lightColors: Colors = {
  ...fixedColors,
  background: '#F4F4F5',
  card: '#FFFFFF',
  inset: '#FAFAFA',
  border: '#E0E3E8',
  text: '#111827',
  muted: '#5B6472',
  neutral: '#5B6472',
  accent: '#A14A07',
  info: '#1D4ED8',
  completed: '#6D28D9',
  success: '#166534',
  danger: '#B91C1C',
};

const DARK_TINT_ALPHA_HEX = '21';

export const darkTints: Record<Tone, string> = {
  neutral: darkColors.neutral + DARK_TINT_ALPHA_HEX,
  accent: darkColors.accent + DARK_TINT_ALPHA_HEX,
  info: darkColors.info + DARK_TINT_ALPHA_HEX,
  completed: darkColors.completed + DARK_TINT_ALPHA_HEX,
  success: darkColors.success + DARK_TINT_ALPHA_HEX,
  danger: darkColors.danger + DARK_TINT_ALPHA_HEX,
};

export const lightTints: Record<Tone, string> = {
  neutral: '#EAECEF',
  accent: '#FEF3C7',
  info: '#DBEAFE',
  completed: '#EDE9FE',
  success: '#DCFCE7',
  danger: '#FEE2E2',
};
