import type { ReactNode } from 'react'
import type { TextInputProps } from 'react-native'
import { AppTextInput } from './AppTextInput'
import type { FieldProps } from './field.props'
import { fieldStyles } from './field.styles'
import { FieldRow } from './FieldRow'

type InputOptions = Pick<
  TextInputProps,
  'placeholder' | 'multiline' | 'inputMode' | 'autoCapitalize' | 'autoCorrect'
>

interface TextFieldProps extends FieldProps<string>, InputOptions {
  label: string
}

export function TextField({
  label,
  value,
  onChange,
  error,
  ...inputOptions
}: TextFieldProps): ReactNode {
  return (
    <FieldRow label={label} error={error}>
      <AppTextInput
        label={label}
        value={value}
        onChangeText={onChange}
        style={fieldStyles.control}
        {...inputOptions}
      />
    </FieldRow>
  )
}
