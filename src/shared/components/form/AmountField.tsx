import type { ReactNode } from 'react'
import { AmountInput } from './AmountInput'
import type { FieldProps } from './field.props'
import { FieldRow } from './FieldRow'

interface AmountFieldProps extends FieldProps<string> {
  label: string
  /** Shows the amount as the screen's one large number. */
  isMainFigure?: boolean
  /** Hints and suggestions below the input. */
  children?: ReactNode
}

export function AmountField({
  label,
  value,
  onChange,
  error,
  isMainFigure,
  children,
}: AmountFieldProps): ReactNode {
  const align = isMainFigure ? 'center' : undefined
  return (
    <FieldRow label={label} error={error} align={align} hasUnderline={!isMainFigure}>
      <AmountInput
        label={label}
        value={value}
        onChange={onChange}
        variant={isMainFigure ? 'figure' : 'body'}
        align={align}
      />
      {children}
    </FieldRow>
  )
}
