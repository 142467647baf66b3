import type { ReactNode } from 'react'
import type { Month } from '@/core/domain/month/month'
import { BADGE_APPEARANCES } from '@/shared/components/item/badge.appearance'
import { ItemLinkRow } from '@/shared/components/item/ItemLinkRow'
import { ContentSection } from '@/shared/components/layout/ContentSection'
import { DividedRows } from '@/shared/components/layout/DividedRows'
import { HintText } from '@/shared/components/text/HintText'
import { useAppStore, useReviewSessionStore } from '@/shared/store/stores'

const MAX_ROW_COUNT = 5

export function NewBadgeSection({ month }: { month: Month }): ReactNode {
  const items = useAppStore((state) => state.data.items)
  const undoStack = useReviewSessionStore((state) => state.undoStack)
  // Includes the badges of the earlier months that this session caught up on.
  const sessionBadges = new Set(undoStack.flatMap(({ change }) => change.awardedBadges))
  const badges = useAppStore((state) => state.data.badges).filter(
    (badge) => badge.earnedMonth === month || sessionBadges.has(badge),
  )
  if (badges.length === 0) return null

  return (
    <ContentSection title="New badges">
      <DividedRows>
        {badges.slice(0, MAX_ROW_COUNT).map((badge) => {
          const item = items.find(({ id }) => id === badge.itemId)
          return (
            item && (
              <ItemLinkRow key={badge.id} item={item} detail={BADGE_APPEARANCES[badge.kind].name} />
            )
          )
        })}
      </DividedRows>
      {badges.length > MAX_ROW_COUNT && (
        <HintText>And {badges.length - MAX_ROW_COUNT} more</HintText>
      )}
    </ContentSection>
  )
}
