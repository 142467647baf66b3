/** Raw colours by hue, from light (low step) to dark. Screens use the roles in `colors.ts`. */
export const palette = {
  white: '#FFFFFF',
  black: '#000000',
  slate: {
    25: '#F5F8FA',
    50: '#F1F5F8',
    100: '#E9F0F5',
    200: '#D9E3EA',
    300: '#A0B5C4',
    400: '#708898',
    500: '#68808F',
    600: '#4A6475',
    700: '#223644',
    750: '#16283A',
    800: '#182833',
    900: '#111D26',
    950: '#091117',
  },
  blue: { 100: '#DAE8F1', 300: '#97C5E2', 600: '#2F6484', 800: '#1B3547' },
  green: { 100: '#D9EFE5', 300: '#7ED0B4', 600: '#2C6A55', 800: '#14332A' },
  amber: { 100: '#F8EBD3', 300: '#EBC27F', 600: '#855510', 800: '#352A13' },
  red: { 100: '#F7E2DC', 300: '#EFA596', 600: '#964436', 800: '#3A1F1A' },
}
