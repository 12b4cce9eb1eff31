export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type Spacing = keyof typeof spacing;

export const radius = { card: 16, control: 12, round: 999 } as const;

export const sizes = {
  touchTarget: 48,
  rail: 96,
  form: 640,
  dialog: 480,
  listPane: 420,
  thumbnail: 84,
} as const;

/** Window widths from which the rail replaces the tabs, and a list fits beside its detail. */
export const breakpoints = { tablet: 700, wide: 1000 } as const;
