export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const

export const radii = { bar: 4, cell: 8, button: 12, card: 16, sheet: 28, pill: 999 } as const

export const sizes = {
  hairline: 1,
  touchTarget: 44,
  button: 48,
  row: 52,
  /** Keeps forms and lists readable on a tablet. */
  maxContentWidth: 640,
} as const

/** In milliseconds. */
export const durations = {
  fade: 150,
  sheet: 250,
  cardExit: 250,
  progress: 400,
  doubleTap: 400,
  message: 4_000,
  messageWithAction: 10_000,
} as const
