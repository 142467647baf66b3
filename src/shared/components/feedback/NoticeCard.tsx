import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, spacing } from '@/shared/theme/tokens'
import { AppIcon, type IconName } from '../text/AppIcon'
import { AppText } from '../text/AppText'

interface NoticeCardProps {
  icon: IconName
  text: string
  action?: ReactNode
}

/** A warning or a suggestion that blocks nothing. */
export function NoticeCard({ icon, text, action }: NoticeCardProps): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.card}>
      <View style={styles.message}>
        <AppIcon name={icon} color="warning" />
        <AppText variant="small" color="warning">
          {text}
        </AppText>
      </View>
      {action}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.warningContainer,
  },
  message: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
}))
