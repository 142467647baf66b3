import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ColorRole } from '@/shared/theme/colors'
import { radii, spacing } from '@/shared/theme/tokens'
import { useAppTheme } from '@/shared/theme/useAppTheme'
import { AppIcon, type IconName } from '../text/AppIcon'
import { AppText } from '../text/AppText'

interface LabelTagProps {
  label: string
  accessibilityLabel?: string
  icon?: IconName
  color?: ColorRole
  background?: ColorRole
}

export function LabelTag({
  label,
  accessibilityLabel,
  icon,
  color = 'secondaryText',
  background = 'surfaceVariant',
}: LabelTagProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      style={[styles.tag, { backgroundColor: colors[background] }]}
    >
      {icon && <AppIcon name={icon} size={14} color={color} />}
      <AppText variant="labelBold" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
})
