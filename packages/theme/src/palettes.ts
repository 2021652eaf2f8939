export const DARK_PALETTE = {
  background: '#000000',
  surface: '#272727',
  surfaceBorder: '#272727',
  row: '#1C1C1C',
  input: '#222222',
  inputBorder: '#7A7A7A',
  divider: '#444444',
  text: '#FFFFFF',
  secondaryText: '#B8B8B8',
  accent: '#62C268',
  onAccent: '#000000',
  danger: '#FF6B6B',
  warning: '#FFA500',
  special: '#C9A7FF',
  onSpecial: '#000000',
  scrim: 'rgba(0, 0, 0, 0.72)',
};

export type Palette = typeof DARK_PALETTE;

export const LIGHT_PALETTE: Palette = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceBorder: '#E0E0E0',
  row: '#F6F6F6',
  input: '#F1F1F1',
  inputBorder: '#858585',
  divider: '#E0E0E0',
  text: '#000000',
  secondaryText: '#5C5C5C',
  accent: '#2E7D32',
  onAccent: '#FFFFFF',
  danger: '#C62828',
  warning: '#8F5300',
  special: '#6234B5',
  onSpecial: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

/** The face frame lies on the camera preview, so its colours are the same in both palettes. */
export const FACE_FRAME_COLORS = {
  searching: '#8B8B8B',
  checking: '#FFA500',
  accepted: '#62C268',
  rejected: '#E53131',
};
