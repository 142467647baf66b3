import { createContext, useContext } from 'react'
import { type AppTheme, appThemes } from './theme'

export const AppThemeContext = createContext(appThemes.light)

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext)
}
