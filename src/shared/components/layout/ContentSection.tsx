import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { sizes, spacing } from '@/shared/theme/tokens'
import { AppText } from '../text/AppText'
import { SplitRow } from './SplitRow'

interface ContentSectionProps {
  title: string
  /** An action or a figure beside the title. */
  accessory?: ReactNode
  children: ReactNode
}

export function ContentSection({ title, accessory, children }: ContentSectionProps): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.section}>
      <SplitRow style={styles.heading}>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        {accessory}
      </SplitRow>
      <View style={styles.body}>{children}</View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  section: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.hairline,
  },
  heading: { minHeight: sizes.touchTarget },
  body: { gap: spacing.sm },
}))
