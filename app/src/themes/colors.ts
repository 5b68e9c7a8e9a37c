export const darkColors = {
  page: '#000000',
  text: '#FFFFFF',
  muted: '#ADADAD',
  accent: '#62C268',
  onAccent: '#000000',
  success: '#62C268',
  danger: '#FF7A7A',
  warning: '#FFA500',
  card: '#272727',
  cardBorder: '#272727',
  quietCard: '#1C1C1C',
  tile: '#101010',
  overlay: '#1C1C1C',
  field: '#222222',
  outline: '#8B8B8B',
  bar: '#111111',
  barEdge: '#363636',
  divider: '#444444',
  avatar: '#333333',
  clockOut: '#FFFFFF',
  hover: '#FFFFFF14',
  scrim: '#00000099',
  shadow: '#00000000',
  /** Text over a camera picture or a scrim, and the ground of a QR code: white in both themes. */
  onScrim: '#FFFFFF',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  page: '#FFFFFF',
  text: '#000000',
  muted: '#666666',
  accent: '#62C268',
  onAccent: '#000000',
  success: '#27702D',
  danger: '#C62828',
  warning: '#8A5300',
  card: '#FFFFFF',
  cardBorder: '#E0E0E0',
  quietCard: '#F6F6F6',
  tile: '#F6F6F6',
  overlay: '#FFFFFF',
  field: '#F1F1F1',
  outline: '#8B8B8B',
  bar: '#F5F5F5',
  barEdge: '#C6C6C6',
  divider: '#E0E0E0',
  avatar: '#E6E6E6',
  clockOut: '#C5C5C5',
  hover: '#0000000A',
  scrim: '#00000099',
  shadow: '#00000012',
  onScrim: '#FFFFFF',
};

/** What a colour says: counted, waiting, needs someone, or nothing in particular. */
export type Tone = 'success' | 'warning' | 'danger' | 'muted';

/** The 12.5% wash that sits behind text of the same colour. */
export function tint(color: string): string {
  return `${color}20`;
}
