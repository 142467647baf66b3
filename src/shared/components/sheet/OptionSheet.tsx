import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/shared/theme/tokens'
import type { Option } from '../controls/ChoiceChips'
import { TouchTarget } from '../controls/TouchTarget'
import { DividedRows } from '../layout/DividedRows'
import { SplitRow } from '../layout/SplitRow'
import { AppIcon } from '../text/AppIcon'
import { AppText } from '../text/AppText'
import { HintText } from '../text/HintText'
import { AppSheet } from './AppSheet'

interface DetailedOption<Value> extends Option<Value> {
  detail?: string
}

interface OptionSheetProps<Value> {
  title: string
  hint: string
  options: readonly DetailedOption<Value>[]
  value: Value
  onChange: (value: Value) => void
  onClose: () => void
}

/** A single choice from a longer list. Choosing closes the sheet. */
export function OptionSheet<Value>({
  title,
  hint,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue)
    onClose()
  }

  return (
    <AppSheet title={title} onClose={onClose}>
      <HintText>{hint}</HintText>
      <DividedRows>
        {options.map((option) => {
          const isSelected = option.value === value
          return (
            <TouchTarget
              key={String(option.value)}
              role="radio"
              label={option.label}
              accessibilityHint={option.detail}
              aria-checked={isSelected}
              onPress={() => selectValue(option.value)}
              style={styles.row}
            >
              <SplitRow style={styles.texts}>
                <AppText
                  variant={isSelected ? 'bodyBold' : 'body'}
                  color={isSelected ? 'primary' : 'text'}
                >
                  {option.label}
                </AppText>
                <AppText variant="small" color="secondaryText" numberOfLines={1}>
                  {option.detail}
                </AppText>
              </SplitRow>
              <View style={styles.checkmark}>
                {isSelected && <AppIcon name="check" color="primary" />}
              </View>
            </TouchTarget>
          )
        })}
      </DividedRows>
    </AppSheet>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.row },
  texts: { flex: 1 },
  checkmark: { width: 20 },
})
