import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, sizes, spacing } from '@/shared/theme/tokens'
import { AppText } from '../text/AppText'
import { DividedRows } from './DividedRows'

export function GroupHeading({ children }: { children: string }): ReactNode {
  const styles = useStyles()
  return (
    <AppText variant="label" color="secondaryText" role="heading" style={styles.heading}>
      {children}
    </AppText>
  )
}

export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.group}>
      <DividedRows>{children}</DividedRows>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
  group: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}))
