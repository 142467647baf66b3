import type { ReactNode } from 'react'
import { ChipRow } from './ChipRow'
import { PillChip } from './PillChip'

export interface Option<Value> {
  value: Value
  label: string
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A single choice among a few short options. */
export function ChoiceChips<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <ChipRow>
      {options.map((option) => (
        <PillChip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  )
}
