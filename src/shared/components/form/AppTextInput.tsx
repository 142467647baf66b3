import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import type { ReactNode } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { sizes, spacing } from '@/shared/theme/tokens'
import { getMaxFontScale, textVariants } from '@/shared/theme/typography'
import { useAppTheme } from '@/shared/theme/useAppTheme'
import { useIsInSheet } from '../sheet/sheet.context'

interface AppTextInputProps extends TextInputProps {
  label: string
}

export function AppTextInput({ label, style, ...inputProps }: AppTextInputProps): ReactNode {
  const styles = useStyles()
  const { colors } = useAppTheme()
  // A sheet moves above the keyboard only for its own input component.
  const Input = useIsInSheet() ? BottomSheetTextInput : TextInput

  return (
    <Input
      aria-label={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      // On iOS, this adds the button that closes a number pad.
      returnKeyType={inputProps.multiline ? 'default' : 'done'}
      style={[styles.input, style]}
      {...inputProps}
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
}))
