import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { countMonthsToBadge } from '@/core/domain/badge/badge.progress'
import { BADGE_KINDS, type BadgeKind } from '@/core/domain/badge/badge.schema'
import { BADGE_APPEARANCES } from '@/shared/components/item/badge.appearance'
import { ContentSection } from '@/shared/components/layout/ContentSection'
import { AppIcon } from '@/shared/components/text/AppIcon'
import { AppText } from '@/shared/components/text/AppText'
import { useItemBadges } from '@/shared/hooks/useItemBadges'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, sizes, spacing } from '@/shared/theme/tokens'
import type { ForecastProps } from './forecast.props'

const MIN_BADGE_WIDTH = 68

export function BadgeSection({ summary, forecast }: ForecastProps): ReactNode {
  const styles = useStyles()
  const { fontScale } = useWindowDimensions()
  const { formatShortMonth } = useFormatter()
  const badges = useItemBadges(summary.item.id)

  function describeProgress(kind: BadgeKind): string {
    const monthCount = countMonthsToBadge(kind, summary, forecast)
    return monthCount === null ? 'Not earned' : `${monthCount} to go`
  }

  return (
    <ContentSection title="Badges">
      <View style={styles.row}>
        {BADGE_KINDS.map((kind) => {
          const { icon, name, shortName } = BADGE_APPEARANCES[kind]
          const badge = badges.find((candidate) => candidate.kind === kind)
          const detail = badge ? formatShortMonth(badge.earnedMonth) : describeProgress(kind)
          return (
            <View
              key={kind}
              accessible
              aria-label={`${name} badge: ${badge ? `earned ${detail}` : detail}`}
              style={[styles.badge, { flexBasis: MIN_BADGE_WIDTH * fontScale }]}
            >
              <View style={[styles.medal, badge ? styles.earned : styles.unearned]}>
                <AppIcon name={icon} size={24} color={badge ? 'warning' : 'outline'} />
              </View>
              <AppText variant="labelBold">{shortName}</AppText>
              <AppText variant="label" color="secondaryText" align="center">
                {detail}
              </AppText>
            </View>
          )
        })}
      </View>
    </ContentSection>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingBottom: spacing.sm },
  badge: { flexGrow: 1, alignItems: 'center' },
  medal: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.button,
    height: sizes.button,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
  },
  earned: { backgroundColor: colors.warningContainer },
  unearned: { borderWidth: sizes.hairline, borderStyle: 'dashed', borderColor: colors.outline },
}))
