import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { SegmentedButtons } from 'react-native-paper'
import { ChoiceChips, type ChoiceProps } from './ChoiceChips'

// Above this font scale Paper truncates the labels, whereas chips wrap.
const MAX_SEGMENTED_FONT_SCALE = 1.2

export function SegmentedChoice<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { fontScale } = useWindowDimensions()
  if (fontScale > MAX_SEGMENTED_FONT_SCALE) {
    return <ChoiceChips options={options} value={value} onChange={onChange} />
  }

  const buttons = options.map((option) => ({
    ...option,
    accessibilityLabel: option.label,
    labelStyle: styles.label,
  }))
  return <SegmentedButtons<Value> value={value} onValueChange={onChange} buttons={buttons} />
}

const styles = StyleSheet.create({
  // Raises Paper's 38-point segment to the minimum touch target.
  label: { paddingVertical: 3 },
})
