import { type ReactNode, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { spacing } from '@/shared/theme/tokens'
import { IconAction } from '../controls/IconAction'
import { TouchTarget } from '../controls/TouchTarget'
import { AppIcon } from '../text/AppIcon'
import { AppText } from '../text/AppText'
import { fieldStyles } from './field.styles'
import { FieldRow } from './FieldRow'

export interface PickerFieldOptions {
  label: string
  error?: string
  /** Shown while an optional field has no value. */
  placeholder?: string
  /** Makes the field optional, with a button that removes its value. */
  onClear?: () => void
}

interface PickerFieldProps extends PickerFieldOptions {
  valueText: string | null
  renderPicker: (closePicker: () => void) => ReactNode
}

/** A row that shows a date or a month and opens its picker. */
export function PickerField({
  label,
  error,
  placeholder = 'None',
  onClear,
  valueText,
  renderPicker,
}: PickerFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)

  function togglePicker(): void {
    Keyboard.dismiss()
    setIsOpen(!isOpen)
  }

  function clearValue(): void {
    setIsOpen(false)
    onClear?.()
  }

  return (
    <FieldRow label={label} error={error}>
      <View style={[styles.row, fieldStyles.control]}>
        <TouchTarget
          label={`${label}: ${valueText ?? placeholder}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={[styles.row, styles.button]}
        >
          <AppText color={valueText === null ? 'secondaryText' : 'text'}>
            {valueText ?? placeholder}
          </AppText>
          <AppIcon name="calendar-outline" size={24} />
        </TouchTarget>
        {onClear && valueText !== null && (
          <IconAction icon="close" label={`Clear ${label}`} onPress={clearValue} />
        )}
      </View>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </FieldRow>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: { flex: 1, justifyContent: 'space-between' },
})
