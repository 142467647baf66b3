import type { ReactNode } from 'react'
import { TextButton } from '@/shared/components/controls/TextButton'
import { NoticeCard } from '@/shared/components/feedback/NoticeCard'
import { formatCount } from '@/shared/format/phrases'
import { useReviewSessionStore } from '@/shared/store/stores'

export function CatchUpNotice({ overdueCount }: { overdueCount: number }): ReactNode {
  const scope = useReviewSessionStore((state) => state.scope)
  const setScope = useReviewSessionStore((state) => state.setScope)
  const monthsText = formatCount(overdueCount, 'month')
  if (overdueCount === 0 || scope.kind === 'month') return null

  if (scope.kind === 'overdue') {
    return <NoticeCard icon="calendar-clock-outline" text={`Catching up: ${monthsText} to go`} />
  }
  return (
    <NoticeCard
      icon="calendar-clock-outline"
      text={`You missed ${monthsText}. Catch up to restore your streaks.`}
      action={<TextButton label="Catch up" onPress={() => setScope({ kind: 'overdue' })} />}
    />
  )
}
