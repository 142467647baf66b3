import type { FieldPath, FieldPathValue, FieldValues, UseControllerReturn } from 'react-hook-form'

/** The props that every form field shares. */
export interface FieldProps<Value> {
  value: Value
  onChange: (value: Value) => void
  error?: string
}

/** Connects a field to the render argument of react-hook-form's `Controller`. */
export function toFieldProps<Values extends FieldValues, Name extends FieldPath<Values>>({
  field,
  fieldState,
}: UseControllerReturn<Values, Name>): FieldProps<FieldPathValue<Values, Name>> {
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message }
}
