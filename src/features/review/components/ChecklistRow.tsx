import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { MONTH_STATE_LABELS } from '@/core/domain/item/item.labels'
import { listStreakLengths } from '@/core/domain/item/item.streak'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { findLastUsedIndex, truncateTimeline } from '@/core/domain/item/item.timeline'
import { fromMonthIndex, type Month, toMonthIndex } from '@/core/domain/month/month'
import { TouchTarget } from '@/shared/components/controls/TouchTarget'
import { ItemRow } from '@/shared/components/item/ItemRow'
import { AppIcon } from '@/shared/components/text/AppIcon'
import type { Formatter } from '@/shared/format/formatter'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, sizes, spacing } from '@/shared/theme/tokens'
import type { ChecklistEntry, ReviewChecklist } from '../hooks/useReviewChecklist'

const ANSWERS = [
  { answer: 'unused', icon: 'close' },
  { answer: 'used', icon: 'check' },
] as const

interface ChecklistRowProps extends ChecklistEntry {
  month: Month
  onChange: ReviewChecklist['setStatus']
}

export const ChecklistRow = memo(function ChecklistRow({
  summary,
  status,
  month,
  onChange,
}: ChecklistRowProps): ReactNode {
  const styles = useStyles()
  const formatter = useFormatter()
  const { id, name, categoryId } = summary.item

  return (
    <ItemRow
      categoryId={categoryId}
      title={name}
      detail={describeEarlierUse(summary, month, formatter)}
    >
      <View style={styles.answers}>
        {ANSWERS.map(({ answer, icon }) => {
          const isSelected = answer === status
          return (
            <TouchTarget
              key={answer}
              role="checkbox"
              label={`${name}: ${MONTH_STATE_LABELS[answer]}`}
              aria-checked={isSelected}
              onPress={() => onChange([id], isSelected ? null : answer)}
              style={[styles.answer, isSelected && styles[answer]]}
            >
              <AppIcon name={icon} size={22} color={isSelected ? 'onAccent' : 'secondaryText'} />
            </TouchTarget>
          )
        })}
      </View>
    </ItemRow>
  )
})

function describeEarlierUse(summary: ItemSummary, month: Month, formatter: Formatter): string {
  const earlierTimeline = truncateTimeline(summary.timeline, toMonthIndex(month) - 1)
  if (earlierTimeline.states.length === 0) return 'New this month'

  const streakLength = listStreakLengths(earlierTimeline).at(-1) ?? 0
  if (streakLength > 1) return `Used ${streakLength} months in a row`

  const lastUsedIndex = findLastUsedIndex(earlierTimeline)
  if (lastUsedIndex === null) return 'Not used yet'
  return `Last used in ${formatter.formatRelativeMonth(fromMonthIndex(lastUsedIndex), summary.currentMonth)}`
}

const useStyles = createThemedStyles((colors) => ({
  answers: { flexDirection: 'row', gap: spacing.xs },
  answer: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.button,
    borderRadius: radii.button,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
  },
  used: { borderColor: colors.success, backgroundColor: colors.success },
  unused: { borderColor: colors.secondaryText, backgroundColor: colors.secondaryText },
}))
