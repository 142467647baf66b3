import { StyleSheet } from 'react-native'
import { type AppColors, darkColors, lightColors } from './colors'
import { useAppTheme } from './useAppTheme'

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: AppColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors))
  const darkStyles = StyleSheet.create(buildStyles(darkColors))

  return function useStyles() {
    return useAppTheme().isDark ? darkStyles : lightStyles
  }
}
