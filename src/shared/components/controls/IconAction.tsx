import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton } from 'react-native-paper'
import { radii, sizes } from '@/shared/theme/tokens'
import { useAppTheme } from '@/shared/theme/useAppTheme'
import type { IconName } from '../text/AppIcon'

interface IconActionProps {
  icon: IconName
  label: string
  onPress: () => void
  disabled?: boolean
}

export function IconAction({ icon, label, onPress, disabled }: IconActionProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <IconButton
      icon={icon}
      iconColor={colors.text}
      accessibilityLabel={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: 0,
    borderRadius: radii.pill,
  },
})
