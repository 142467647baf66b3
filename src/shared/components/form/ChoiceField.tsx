import type { ReactNode } from 'react'
import { ChoiceChips, type ChoiceProps } from '../controls/ChoiceChips'
import { FieldRow } from './FieldRow'

interface ChoiceFieldProps<Value> extends ChoiceProps<Value> {
  label: string
  error?: string
  hasUnderline?: boolean
  /** Hints and dependent inputs below the chips. */
  children?: ReactNode
}

export function ChoiceField<Value>({
  options,
  value,
  onChange,
  children,
  ...rowProps
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <FieldRow {...rowProps}>
      <ChoiceChips options={options} value={value} onChange={onChange} />
      {children}
    </FieldRow>
  )
}
