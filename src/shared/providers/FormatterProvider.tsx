import { createContext, type PropsWithChildren, type ReactNode, useMemo } from 'react'
import { createFormatter, type Formatter } from '../format/formatter'
import { useRequiredContext } from '../hooks/useRequiredContext'
import { useAppStore } from '../store/stores'
import { useDependencies } from './dependencies'

const FormatterContext = createContext<Formatter | null>(null)

export function FormatterProvider({ children }: PropsWithChildren): ReactNode {
  const { deviceLocale } = useDependencies()
  const locale = useAppStore((state) => state.data.settings.locale) ?? deviceLocale.languageTag
  const currency = useAppStore((state) => state.data.settings.currency)
  const formatter = useMemo(() => createFormatter(locale, currency), [locale, currency])

  return <FormatterContext value={formatter}>{children}</FormatterContext>
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext)
}
