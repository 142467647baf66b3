import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { MonthState } from '@/core/domain/item/item.timeline'
import type { Month } from '@/core/domain/month/month'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, sizes, spacing } from '@/shared/theme/tokens'
import { AppIcon, type IconName } from '../text/AppIcon'
import { AppText } from '../text/AppText'

// Each state has its own glyph, so colour is never the only difference.
const STATE_ICONS: Record<MonthState, IconName> = {
  used: 'check',
  unused: 'close',
  unreviewed: 'help',
  paused: 'pause',
}

interface MonthCellProps {
  month: Month
  /** `null` for a month outside the item's timeline. */
  state: MonthState | null
  isCurrent?: boolean
}

export function MonthCell({ month, state, isCurrent }: MonthCellProps): ReactNode {
  const styles = useStyles()
  const { formatShortMonthName } = useFormatter()
  const color = state === 'used' ? 'success' : 'secondaryText'

  return (
    <View
      aria-hidden
      style={[styles.cell, styles[state ?? 'outside'], isCurrent && styles.current]}
    >
      <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {formatShortMonthName(month)}
      </AppText>
      {state && <AppIcon name={STATE_ICONS[state]} size={16} color={color} />}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingVertical: spacing.xs,
    borderRadius: radii.cell,
    borderWidth: sizes.hairline,
    borderColor: 'transparent',
  },
  used: { backgroundColor: colors.successContainer },
  unused: { backgroundColor: colors.surfaceVariant },
  unreviewed: { borderStyle: 'dashed', borderColor: colors.outline },
  paused: { backgroundColor: colors.warningContainer },
  outside: { opacity: 0.5 },
  current: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.primary },
}))
