import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactNode } from 'react'
import type { ColorRole } from '@/shared/theme/colors'
import { useAppTheme } from '@/shared/theme/useAppTheme'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

interface AppIconProps {
  name: IconName
  size?: number
  color?: ColorRole
  /** A user's `#RRGGBB` colour, which replaces `color`. */
  customColor?: string
}

export function isIconName(name: string): name is IconName {
  return Object.hasOwn(MaterialCommunityIcons.glyphMap, name)
}

/** Decorative: screen readers skip it, so the control around it carries the label. */
export function AppIcon({
  name,
  size = 20,
  color = 'secondaryText',
  customColor,
}: AppIconProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={customColor ?? colors[color]}
      aria-hidden
    />
  )
}
