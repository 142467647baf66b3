import { type ReactNode, useState } from 'react'
import { ActionRow } from '@/shared/components/controls/ActionRow'
import { OptionSheet } from '@/shared/components/sheet/OptionSheet'
import { useUpdateSettings } from '@/shared/hooks/useUpdateSettings'
import { useDependencies } from '@/shared/providers/dependencies'
import { useAppStore } from '@/shared/store/stores'

const EXAMPLE_NUMBER = 123456.78

const LOCALE_OPTIONS = [
  { value: null, label: 'Same as phone' },
  { value: 'en-AU', label: 'Australia' },
  { value: 'pt-BR', label: 'Brazil' },
  { value: 'fr-FR', label: 'France' },
  { value: 'de-DE', label: 'Germany' },
  { value: 'en-IN', label: 'India' },
  { value: 'it-IT', label: 'Italy' },
  { value: 'ja-JP', label: 'Japan' },
  { value: 'nl-NL', label: 'Netherlands' },
  { value: 'es-ES', label: 'Spain' },
  { value: 'sv-SE', label: 'Sweden' },
  { value: 'de-CH', label: 'Switzerland' },
  { value: 'en-GB', label: 'United Kingdom' },
  { value: 'en-US', label: 'United States' },
]

export function LocaleRow(): ReactNode {
  const { deviceLocale } = useDependencies()
  const selectedLocale = useAppStore((state) => state.data.settings.locale)
  const updateSettings = useUpdateSettings()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const selectedOption = LOCALE_OPTIONS.find(({ value }) => value === selectedLocale)

  return (
    <>
      <ActionRow
        icon="numeric"
        label="Number format"
        value={selectedOption?.label ?? String(selectedLocale)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Number format"
          hint="This sets how amounts and dates are written."
          options={LOCALE_OPTIONS.map((option) => ({
            ...option,
            detail: new Intl.NumberFormat(option.value ?? deviceLocale.languageTag).format(
              EXAMPLE_NUMBER,
            ),
          }))}
          value={selectedLocale}
          onChange={(locale) => updateSettings({ locale })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
