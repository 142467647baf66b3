import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, sizes, spacing } from '@/shared/theme/tokens'
import { TouchTarget } from './TouchTarget'

interface CardButtonProps {
  label: string
  onPress: () => void
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export function CardButton({ style, ...targetProps }: CardButtonProps): ReactNode {
  const styles = useStyles()
  return <TouchTarget {...targetProps} style={[styles.card, style]} />
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}))
