import { createContext, type ReactNode, useContext } from 'react'

interface SheetState {
  footer: ReactNode
  setFooterHeight: (height: number) => void
  /** Set while closing needs a confirmation, which this function asks for. */
  requestGuardedClose?: () => void
}

/** Has a value only inside a sheet. */
export const SheetContext = createContext<SheetState | null>(null)

export function useIsInSheet(): boolean {
  return useContext(SheetContext) !== null
}
