import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '@/shared/theme/tokens'
import { AppIcon, type IconName } from '../text/AppIcon'
import { AppText } from '../text/AppText'
import { TouchTarget } from './TouchTarget'

interface TextButtonProps {
  label: string
  onPress: () => void
  icon?: IconName
  isDestructive?: boolean
  disabled?: boolean
}

export function TextButton({
  label,
  onPress,
  icon,
  isDestructive,
  disabled,
}: TextButtonProps): ReactNode {
  const color = isDestructive ? 'error' : 'primary'
  return (
    <TouchTarget label={label} onPress={() => onPress()} disabled={disabled} style={styles.button}>
      {icon && <AppIcon name={icon} color={color} size={18} />}
      <AppText variant="smallBold" color={color} align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </TouchTarget>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
})
