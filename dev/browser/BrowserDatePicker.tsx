import type { ReactNode } from 'react'
import type { DatePickerProps } from '@/core/domain/device/device.types'
import { localDateSchema, MIN_MONTH } from '@/core/domain/month/month.schema'
import { radii, spacing } from '@/shared/theme/tokens'
import { fontFamilies } from '@/shared/theme/typography'
import { useAppTheme } from '@/shared/theme/useAppTheme'

export function BrowserDatePicker({ value, onChange }: DatePickerProps): ReactNode {
  const { colors, isDark } = useAppTheme()
  const style = {
    margin: `${spacing.sm}px 0`,
    padding: spacing.md,
    border: 'none',
    borderRadius: radii.button,
    background: colors.surfaceVariant,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: `16px ${fontFamilies.medium}`,
  }

  // The input also reports partly typed years, which a native picker cannot produce.
  function changeDate(text: string): void {
    if (localDateSchema.safeParse(text).success) onChange(text)
  }

  return (
    <input
      type="date"
      aria-label="Date picker"
      autoFocus
      min={`${MIN_MONTH}-01`}
      max="9999-12-31"
      defaultValue={value}
      onChange={(event) => changeDate(event.target.value)}
      style={style}
    />
  )
}
