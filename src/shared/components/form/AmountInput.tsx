import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { parseAmount } from '@/core/domain/money/money.parser'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { spacing } from '@/shared/theme/tokens'
import { textVariants } from '@/shared/theme/typography'
import { useAppTheme } from '@/shared/theme/useAppTheme'
import { useIsInSheet } from '../sheet/sheet.context'
import { FittedText } from '../text/FittedText'
import { useFittedFont } from '../text/useFittedFont'
import { AppTextInput } from './AppTextInput'
import { fieldStyles } from './field.styles'

interface AmountInputProps {
  label: string
  value: string
  onChange: (text: string) => void
  variant: 'body' | 'figure'
  align?: 'center'
}

/**
 * Shows the formatted amount over the input while it is not focused. The typed text is never
 * reformatted, because deleting a digit from "1,200" would turn it into the decimal "1,20".
 */
export function AmountInput({
  label,
  value,
  onChange,
  variant,
  align,
}: AmountInputProps): ReactNode {
  const { colors } = useAppTheme()
  const { decimalSeparator, formatAmount } = useFormatter()
  const [isFocused, setIsFocused] = useState(false)
  const placeholder = formatAmount(0)
  const { fontSize, onLayout } = useFittedFont(value === '' ? placeholder : value, variant)
  const backgroundColor = useIsInSheet() ? colors.surface : colors.background
  const amount = parseAmount(value, decimalSeparator)

  return (
    <View onLayout={onLayout} style={fieldStyles.control}>
      <AppTextInput
        label={label}
        value={value}
        placeholder={placeholder}
        inputMode="decimal"
        allowFontScaling={false}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{ fontFamily: textVariants[variant].fontFamily, fontSize, textAlign: align }}
      />
      {amount.success && !isFocused && (
        <View aria-hidden style={[styles.formattedAmount, { backgroundColor }]}>
          <FittedText variant={variant} align={align}>
            {formatAmount(amount.data)}
          </FittedText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  formattedAmount: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    marginVertical: spacing.sm,
    pointerEvents: 'none',
  },
})
