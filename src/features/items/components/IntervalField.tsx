import { type ReactNode, useState } from 'react'
import { ChoiceField } from '@/shared/components/form/ChoiceField'
import type { FieldProps } from '@/shared/components/form/field.props'
import { TextField } from '@/shared/components/form/TextField'

const CUSTOM = 'custom'

const INTERVAL_OPTIONS = [
  { value: '1', label: 'Monthly' },
  { value: '3', label: 'Every 3 months' },
  { value: '6', label: 'Every 6 months' },
  { value: '12', label: 'Yearly' },
  { value: CUSTOM, label: 'Custom' },
]

interface IntervalFieldProps extends FieldProps<string> {
  /** A hint below the chips. */
  children?: ReactNode
}

/** The billing interval in months, as text. */
export function IntervalField({ value, onChange, error, children }: IntervalFieldProps): ReactNode {
  const [isCustom, setIsCustom] = useState(
    !INTERVAL_OPTIONS.some((option) => option.value === value),
  )

  function selectOption(optionValue: string): void {
    setIsCustom(optionValue === CUSTOM)
    if (optionValue !== CUSTOM) onChange(optionValue)
  }

  return (
    <>
      <ChoiceField
        label="Billed"
        options={INTERVAL_OPTIONS}
        value={isCustom ? CUSTOM : value}
        onChange={selectOption}
      >
        {children}
      </ChoiceField>
      {isCustom && (
        <TextField
          label="Months between charges"
          inputMode="numeric"
          value={value}
          onChange={onChange}
          error={error}
        />
      )}
    </>
  )
}
