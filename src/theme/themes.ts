const lightColors = {
  background: '#F3F2EE',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEBE6',
  border: '#DEDCD5',
  text: '#15181D',
  textMuted: '#5A606B',
  panel: '#15181D',
  panelRaised: '#272C35',
  panelTrack: '#343A46',
  onPanel: '#FFFFFF',
  onPanelMuted: '#AAB1BD',
  accent: '#FFC72C',
  accentTint: '#FFF4D1',
  onAccent: '#15181D',
  warning: '#7A5200',
  pass: '#0A7340',
  passTint: '#DFF3E7',
  fail: '#BE2420',
  failTint: '#FCE5E3',
  passOnPanel: '#3DDC8B',
  failOnPanel: '#FF7A70',
  conductors: '#5B9DFF',
  grounds: '#E0975A',
  devices: '#B08CFF',
  fittings: '#3FC8C8',
  scrim: '#00000099',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0C0E11',
  surface: '#191C22',
  surfaceMuted: '#272C35',
  border: '#2E343D',
  text: '#F4F5F7',
  textMuted: '#A3AAB6',
  panel: '#191C22',
  accentTint: '#352C12',
  warning: '#FFC72C',
  pass: '#3DDC8B',
  passTint: '#12321F',
  fail: '#FF7A70',
  failTint: '#3B1917',
};

export interface Theme {
  name: 'light' | 'dark';
  colors: Colors;
}

export const LIGHT_THEME: Theme = { name: 'light', colors: lightColors };
export const DARK_THEME: Theme = { name: 'dark', colors: darkColors };

/** The colors of real cable, the same in both themes. */
export const CABLE_COLORS = {
  jackets: { 14: '#F4F3EE', 12: '#FFD84D', 10: '#FF9440' },
  outline: '#00000059',
  black: '#15181D',
  red: '#D92D20',
  white: '#FFFFFF',
  copper: '#B5692B',
} as const;
