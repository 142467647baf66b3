import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, sizes, spacing } from '@/shared/theme/tokens'
import { AppIcon, type IconName } from '../text/AppIcon'
import { AppText } from '../text/AppText'
import { TouchTarget } from './TouchTarget'

export interface PillChipProps {
  label: string
  onPress: () => void
  role?: 'button' | 'radio' | 'checkbox'
  isSelected?: boolean
  accessibilityLabel?: string
  icon?: IconName
  iconColor?: string
  trailingIcon?: IconName
}

export function PillChip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  accessibilityLabel = label,
  icon,
  iconColor,
  trailingIcon,
}: PillChipProps): ReactNode {
  const styles = useStyles()
  const color = isSelected ? 'primary' : 'text'

  return (
    <TouchTarget
      role={role}
      label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <AppIcon name={icon} size={18} color={color} customColor={iconColor} />}
        <AppText variant={isSelected ? 'smallBold' : 'small'} color={color}>
          {label}
        </AppText>
        {trailingIcon && <AppIcon name={trailingIcon} size={16} color={color} />}
      </View>
    </TouchTarget>
  )
}

const useStyles = createThemedStyles((colors) => ({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.sheet,
    borderWidth: sizes.hairline,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}))
