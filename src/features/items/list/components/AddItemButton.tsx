import type { ReactNode } from 'react'
import { FAB } from 'react-native-paper'
import { openNewItem } from '@/shared/navigation'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { spacing } from '@/shared/theme/tokens'
import { useAppTheme } from '@/shared/theme/useAppTheme'

export function AddItemButton(): ReactNode {
  const styles = useStyles()
  const { colors } = useAppTheme()
  return (
    <FAB
      icon="plus"
      accessibilityLabel="Add item"
      color={colors.onAccent}
      onPress={openNewItem}
      style={styles.button}
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignSelf: 'flex-end', margin: spacing.lg, backgroundColor: colors.primary },
}))
