const SHARED_COLORS = {
  brand: '#D4A843',
  brandDeep: '#B8922F',
  onBrand: '#0D0F1A',
  help: '#B93A3A',
  helpDeep: '#7E2222',
  onHelp: '#FFFFFF',
  switchThumb: '#FFFFFF',
  transparent: 'transparent',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0D0F1A',
  surface: '#1A1D2E',
  surfaceRaised: '#222639',
  border: '#2D3145',
  outline: '#6B7085',
  textPrimary: '#FFFFFF',
  textMuted: '#B8B8B8',
  brandText: '#E8C468',
  brandOutline: '#75633A',
  seizure: '#B9A3F5',
  sleep: '#7CC4E8',
  positive: '#66BB6A',
  negative: '#FF9C9C',
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorName = keyof ThemeColors;

export const LIGHT_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: '#F5F5F7',
  surface: '#FFFFFF',
  surfaceRaised: '#EAEAEF',
  border: '#E0E0E7',
  outline: '#8A8D99',
  textPrimary: '#1E2761',
  textMuted: '#5C5F6B',
  brandText: '#7A5C0E',
  brandOutline: '#CDB273',
  seizure: '#6442C2',
  sleep: '#17648C',
  positive: '#256B29',
  negative: '#B71C1C',
};
