import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, spacing } from '@/shared/theme/tokens'

// The library's own background and handle announce themselves as sliders that do nothing.

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles()
  return <View style={[style, styles.background]} />
}

export function SheetHandle(): ReactNode {
  const styles = useStyles()
  return <View style={styles.handle} />
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: spacing.xs,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radii.bar,
    backgroundColor: colors.hairline,
  },
}))
