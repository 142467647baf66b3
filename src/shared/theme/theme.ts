import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from 'expo-router'
import { configureFonts, type MD3Theme } from 'react-native-paper'
import { type AppColors, darkColors, lightColors } from './colors'
import { palette } from './palette'
import { fontFamilies } from './typography'

export interface AppTheme {
  isDark: boolean
  colors: AppColors
  /** Paper supplies the rest. Importing its base themes would bundle all of its components. */
  paper: Pick<MD3Theme, 'dark' | 'colors' | 'fonts'>
  navigation: NavigationTheme
}

const mediumFonts = configureFonts({
  config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
})

const paperFonts = {
  ...mediumFonts,
  labelLarge: { ...mediumFonts.labelLarge, fontFamily: fontFamilies.bold },
}

// Every Material role is listed, so none of Paper's default colours can show through.
function toPaperColors(colors: AppColors, inverseColors: AppColors): MD3Theme['colors'] {
  return {
    primary: colors.primary,
    onPrimary: colors.onAccent,
    primaryContainer: colors.primaryContainer,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.onAccent,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    tertiary: colors.success,
    onTertiary: colors.onAccent,
    tertiaryContainer: colors.successContainer,
    onTertiaryContainer: colors.success,
    error: colors.error,
    onError: colors.onAccent,
    errorContainer: colors.errorContainer,
    onErrorContainer: colors.error,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.surfaceVariant,
    onSurfaceVariant: colors.secondaryText,
    surfaceDisabled: colors.surfaceVariant,
    onSurfaceDisabled: colors.outline,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    inverseSurface: inverseColors.surfaceVariant,
    inverseOnSurface: inverseColors.text,
    inversePrimary: inverseColors.primary,
    shadow: palette.black,
    scrim: palette.black,
    backdrop: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  }
}

function createTheme(isDark: boolean): AppTheme {
  const colors = isDark ? darkColors : lightColors
  const inverseColors = isDark ? lightColors : darkColors
  return {
    isDark,
    colors,
    paper: {
      dark: isDark,
      colors: toPaperColors(colors, inverseColors),
      fonts: paperFonts,
    },
    navigation: {
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.hairline,
        notification: colors.primary,
      },
    },
  }
}

export const appThemes = { light: createTheme(false), dark: createTheme(true) }
