export const colors = {
  primary: '#0077B6',
  primaryDark: '#023E8A',
  primaryLight: '#7DD3FC',
  link: '#0369A1',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceSelected: '#F0F9FF',
  surfaceMuted: '#E8EDF4',
  surfaceInverse: '#334155',
  border: '#E5E7EB',
  borderStrong: '#CBD5E1',
  divider: '#F1F5F9',
  text: '#1F2937',
  textSecondary: '#64748B',
  /** Secondary text on a tinted surface, where `textSecondary` has a contrast under 4.5. */
  textOnTint: '#475569',
  textInverse: '#FFFFFF',
  highlightInverse: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(15, 23, 42, 0.55)',
  photoBackdrop: '#0F172A',
} as const;

export const gradients = {
  ocean: [colors.primaryDark, colors.primary],
  /** Its last colour is too light for text. */
  oceanExtended: [colors.primaryDark, colors.primary, '#00B4D8'],
} as const;

export const shadows = {
  card: '0 2px 8px rgba(15, 23, 42, 0.04)',
  raised: '0 8px 24px rgba(15, 23, 42, 0.18)',
} as const;

/** `alarm` and `warning` are reserved for trouble. */
export const tones = {
  normal: { foreground: '#047857', background: '#ECFDF5', border: '#A7F3D0', indicator: '#10B981' },
  warning: {
    foreground: '#B45309',
    background: '#FFFBEB',
    border: '#FCD34D',
    indicator: '#F59E0B',
  },
  alarm: { foreground: '#B91C1C', background: '#FEF2F2', border: '#FCA5A5', indicator: '#EF4444' },
  offline: {
    foreground: '#475569',
    background: '#F1F5F9',
    border: '#CBD5E1',
    indicator: '#94A3B8',
  },
  info: {
    foreground: colors.link,
    background: '#E0F2FE',
    border: '#BAE6FD',
    indicator: colors.primary,
  },
} as const;

export type Tone = keyof typeof tones;
