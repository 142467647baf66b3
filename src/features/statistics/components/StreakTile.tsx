import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { BADGE_KINDS } from '@/core/domain/badge/badge.schema'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { CardButton } from '@/shared/components/controls/CardButton'
import { BADGE_APPEARANCES } from '@/shared/components/item/badge.appearance'
import { SplitRow } from '@/shared/components/layout/SplitRow'
import { AppIcon } from '@/shared/components/text/AppIcon'
import { AppText } from '@/shared/components/text/AppText'
import { formatList } from '@/shared/format/phrases'
import { useItemBadges } from '@/shared/hooks/useItemBadges'
import { openItem } from '@/shared/navigation'
import { spacing } from '@/shared/theme/tokens'

export const MIN_STREAK_TILE_WIDTH = 144

interface StreakTileProps {
  summary: ItemSummary
  rank: number
}

export function StreakTile({ summary: { item, metrics }, rank }: StreakTileProps): ReactNode {
  const earnedKinds = useItemBadges(item.id).map((badge) => badge.kind)
  const badges = BADGE_KINDS.filter((kind) => earnedKinds.includes(kind)).map(
    (kind) => BADGE_APPEARANCES[kind],
  )
  const badgesText = formatList(badges.map((badge) => badge.name)) || 'none'
  const streakColor = metrics.currentStreak > 0 ? 'warning' : 'secondaryText'

  return (
    <CardButton
      label={`${rank}. ${item.name}, streak ${metrics.currentStreak}, badges: ${badgesText}`}
      onPress={() => openItem(item.id)}
      style={styles.tile}
    >
      <AppText variant="smallBold" numberOfLines={1}>
        <AppText variant="small" color="secondaryText">{`${rank}  `}</AppText>
        {item.name}
      </AppText>
      <SplitRow style={styles.figures}>
        <View style={styles.icons}>
          <AppIcon name="fire" color={streakColor} />
          <AppText variant="statistic" color={streakColor}>
            {metrics.currentStreak}
          </AppText>
        </View>
        <View style={styles.icons}>
          {badges.map(({ icon }) => (
            <AppIcon key={icon} name={icon} size={18} color="warning" />
          ))}
        </View>
      </SplitRow>
    </CardButton>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs, margin: spacing.xs },
  figures: { columnGap: spacing.xs },
  icons: { flexDirection: 'row', alignItems: 'center', gap: 2 },
})
