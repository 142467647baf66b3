import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, spacing } from '@/shared/theme/tokens'
import { AppIcon, type IconName } from '../text/AppIcon'
import { AppText } from '../text/AppText'

interface StatusViewProps {
  icon: IconName
  title: string
  message: string
  /** The actions that lead on from this state. */
  children?: ReactNode
}

/** The layout of every empty, not-found and error state. */
export function StatusView({ icon, title, message, children }: StatusViewProps): ReactNode {
  const styles = useStyles()
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={styles.iconTile}>
        <AppIcon name={icon} size={44} color="primary" />
      </View>
      <AppText variant="statistic" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 348,
    padding: spacing.xl,
  },
  iconTile: {
    alignSelf: 'center',
    marginBottom: spacing.lg,
    padding: spacing.xl - 2,
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryContainer,
  },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
}))
