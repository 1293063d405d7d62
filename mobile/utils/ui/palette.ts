const light = {
  page: '#F3EDE2',
  card: '#EDE4D4',
  raised: '#EADDC7',
  ink: '#6F4626',
  brand: '#8B5E3C',
  onBrand: '#F3EDE2',
  glow: '#E9C46A',
  onGlow: '#4A2C14',
  link: '#0B57A9',
  good: '#1B6238',
  bad: '#A31515',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  page: '#0D3B66',
  card: '#375A7F',
  raised: '#375A7F',
  ink: '#F3EDE2',
  brand: '#43B3E5',
  onBrand: '#0D3B66',
  glow: '#E9C46A',
  onGlow: '#4A2C14',
  link: '#9ADCF8',
  good: '#9BE6B8',
  bad: '#FFC2BA',
};

/** Every colour of the app. Each token is also a Tailwind colour, as in `bg-card`. */
export const PALETTES: Record<Scheme, Palette> = { light, dark };

export const SOFT_SHADOW = { boxShadow: '0 2px 8px rgba(30, 20, 10, 0.12)' };

/** Fills for the series of a chart. The last is for "all the others". */
export const SERIES_COLORS: Record<Scheme, string[]> = {
  light: ['#8B5E3C', '#C98A12', '#4F7F5B', '#B5566B', '#3E6FA3', '#B3A58F'],
  dark: ['#43B3E5', '#E9C46A', '#9BE6B8', '#FFA9B8', '#C7B8FF', '#93A8BD'],
};
