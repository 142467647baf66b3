import type { ReactNode } from 'react'
import { cancelSubscription, getLastPaidMonth } from '@/core/domain/billing/billing.lifecycle'
import { findNextChargeMonth } from '@/core/domain/billing/billing.periods'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { IconAction } from '@/shared/components/controls/IconAction'
import { useExclusiveCallback } from '@/shared/hooks/useExclusiveCallback'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useOverlayStore } from '@/shared/store/stores'
import { useSaveItemEdit } from '../../hooks/useSaveItemEdit'

export function ArchiveAction({ summary }: { summary: ItemSummary }): ReactNode {
  const { item, currentMonth } = summary
  const { formatMonth } = useFormatter()
  const showDialog = useOverlayStore((state) => state.showDialog)
  const showMessage = useOverlayStore((state) => state.showMessage)
  const savePatch = useSaveItemEdit(summary, () =>
    showMessage(
      item.archived ? 'Back in your items' : 'Archived. Use Filter in Items to find it again.',
    ),
  )

  const toggleArchived = useExclusiveCallback(async () => {
    const isStillBilled = findNextChargeMonth(item, currentMonth) !== null
    if (item.archived || !isStillBilled) return savePatch({ archived: !item.archived })

    const lastPaidMonth = getLastPaidMonth(item, currentMonth)
    const choice = await showDialog({
      title: 'End the subscription too?',
      message: `Archiving alone does not stop the fee from adding up. If you have cancelled, end it in ${formatMonth(lastPaidMonth)}.`,
      choices: [
        { value: 'end', label: 'End and archive' },
        { value: 'keep', label: 'Archive only' },
      ],
    })
    if (choice === 'end') await savePatch({ archived: true, ...cancelSubscription(lastPaidMonth) })
    if (choice === 'keep') await savePatch({ archived: true })
  })

  return (
    <IconAction
      icon={item.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
      label={item.archived ? 'Unarchive' : 'Archive'}
      onPress={toggleArchived}
    />
  )
}
