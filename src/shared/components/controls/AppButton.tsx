import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { ColorRole } from '@/shared/theme/colors'
import { radii, sizes, spacing } from '@/shared/theme/tokens'
import { useAppTheme } from '@/shared/theme/useAppTheme'
import { AppIcon, type IconName } from '../text/AppIcon'
import { AppText } from '../text/AppText'
import { TouchTarget } from './TouchTarget'

const TONES = {
  primary: { background: 'primary', content: 'onAccent' },
  success: { background: 'success', content: 'onAccent' },
  neutral: { background: 'surfaceVariant', content: 'text' },
} satisfies Record<string, { background: ColorRole; content: ColorRole }>

interface AppButtonProps {
  label: string
  onPress: () => void
  tone?: keyof typeof TONES
  icon?: IconName
  disabled?: boolean
}

export function AppButton({
  label,
  onPress,
  tone = 'primary',
  icon,
  disabled,
}: AppButtonProps): ReactNode {
  const { colors } = useAppTheme()
  const { background, content } = TONES[tone]

  return (
    <TouchTarget
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {icon && <AppIcon name={icon} color={content} size={22} />}
      <AppText variant="bodyBold" color={content} align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </TouchTarget>
  )
}

const styles = StyleSheet.create({
  button: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
})
