import { palette } from './palette'

export const lightColors = {
  background: palette.slate[25],
  surface: palette.white,
  surfaceVariant: palette.slate[100],
  text: palette.slate[750],
  secondaryText: palette.slate[600],
  outline: palette.slate[400],
  hairline: palette.slate[200],
  primary: palette.blue[600],
  primaryContainer: palette.blue[100],
  /** Text on any solid accent: primary, success, warning or error. */
  onAccent: palette.white,
  success: palette.green[600],
  successContainer: palette.green[100],
  warning: palette.amber[600],
  warningContainer: palette.amber[100],
  error: palette.red[600],
  errorContainer: palette.red[100],
  backdrop: 'rgba(0, 0, 0, 0.48)',
}

export type AppColors = typeof lightColors
export type ColorRole = keyof AppColors

export const darkColors: AppColors = {
  background: palette.slate[950],
  surface: palette.slate[900],
  surfaceVariant: palette.slate[800],
  text: palette.slate[50],
  secondaryText: palette.slate[300],
  outline: palette.slate[500],
  hairline: palette.slate[700],
  primary: palette.blue[300],
  primaryContainer: palette.blue[800],
  onAccent: palette.slate[950],
  success: palette.green[300],
  successContainer: palette.green[800],
  warning: palette.amber[300],
  warningContainer: palette.amber[800],
  error: palette.red[300],
  errorContainer: palette.red[800],
  backdrop: 'rgba(0, 0, 0, 0.64)',
}
