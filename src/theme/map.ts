import { colors } from './colors';

export const mapColors = {
  sea: '#DCEFFB',
  land: colors.surface,
  coastline: '#A9CFE8',
  graticule: 'rgba(3, 105, 161, 0.08)',
} as const;
