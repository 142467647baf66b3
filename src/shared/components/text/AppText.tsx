import type { ReactNode } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import type { ColorRole } from '@/shared/theme/colors'
import { getMaxFontScale, type TextVariant, textVariants } from '@/shared/theme/typography'
import { useAppTheme } from '@/shared/theme/useAppTheme'

interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorRole
  align?: 'center' | 'right'
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[styles.text, styles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  ...textVariants,
})
