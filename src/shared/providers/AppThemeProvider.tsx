import { ThemeProvider as NavigationThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { type PropsWithChildren, type ReactNode, useEffect } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { useAppStore } from '../store/stores'
import { appThemes } from '../theme/theme'
import { AppThemeContext } from '../theme/useAppTheme'
import { useDependencies } from './dependencies'

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { nativeTheme } = useDependencies()
  const preference = useAppStore((state) => state.data.settings.theme)
  const systemScheme = useColorScheme()
  const scheme = preference === 'system' ? systemScheme : preference
  const theme = scheme === 'dark' ? appThemes.dark : appThemes.light

  useEffect(() => {
    nativeTheme.applyTheme(preference, theme.colors.background)
  }, [nativeTheme, preference, theme])

  return (
    <AppThemeContext value={theme}>
      <PaperProvider theme={theme.paper}>
        <NavigationThemeProvider value={theme.navigation}>{children}</NavigationThemeProvider>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      </PaperProvider>
    </AppThemeContext>
  )
}
