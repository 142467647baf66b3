import { type ReactNode, useState } from 'react'
import { SUPPORTED_CURRENCIES } from '@/core/domain/money/money.currencies'
import { ActionRow } from '@/shared/components/controls/ActionRow'
import { OptionSheet } from '@/shared/components/sheet/OptionSheet'
import { useUpdateSettings } from '@/shared/hooks/useUpdateSettings'
import { useAppStore } from '@/shared/store/stores'

const CURRENCY_OPTIONS = SUPPORTED_CURRENCIES.map(({ code, name, symbol }) => ({
  value: code,
  label: `${name} (${symbol})`,
  detail: code,
}))

export function CurrencyRow(): ReactNode {
  const currencyCode = useAppStore((state) => state.data.settings.currency)
  const updateSettings = useUpdateSettings()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const selectedOption = CURRENCY_OPTIONS.find(({ value }) => value === currencyCode)

  return (
    <>
      <ActionRow
        icon="currency-usd"
        label="Currency"
        value={selectedOption?.label ?? currencyCode}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Currency"
          hint="This changes the symbol only. No amount is converted."
          options={CURRENCY_OPTIONS}
          value={currencyCode}
          onChange={(currency) => updateSettings({ currency })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
