import { type ReactNode, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { DialogHost } from '../components/feedback/DialogHost'
import { createStores, StoresContext } from '../store/stores'
import { AppThemeProvider } from './AppThemeProvider'
import { type AppDependencies, DependenciesContext } from './dependencies'
import { FormatterProvider } from './FormatterProvider'

interface AppProvidersProps {
  dependencies: AppDependencies
  children: ReactNode
}

export function AppProviders({ dependencies, children }: AppProvidersProps): ReactNode {
  const [stores] = useState(() => createStores(dependencies))

  return (
    <DependenciesContext value={dependencies}>
      <StoresContext value={stores}>
        <FormatterProvider>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <AppThemeProvider>
                {children}
                <DialogHost />
              </AppThemeProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </FormatterProvider>
      </StoresContext>
    </DependenciesContext>
  )
}
