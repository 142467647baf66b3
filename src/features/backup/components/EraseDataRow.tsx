import type { ReactNode } from 'react'
import { eraseAllData } from '@/core/services/backup.service'
import { ActionRow } from '@/shared/components/controls/ActionRow'
import { useConfirm } from '@/shared/hooks/useConfirm'
import { useOverlayStore } from '@/shared/store/stores'
import { useReplaceData } from '../hooks/useReplaceData'

export function EraseDataRow(): ReactNode {
  const showMessage = useOverlayStore((state) => state.showMessage)
  const confirm = useConfirm()
  const replaceData = useReplaceData()

  async function eraseIfConfirmed(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Erase all data?',
      message:
        'This deletes your items, reviews, categories, settings and earlier copies. Only an exported backup can bring them back.',
      confirmLabel: 'Erase',
      isDestructive: true,
    })
    if (isConfirmed && (await replaceData(eraseAllData))) showMessage('All data erased')
  }

  return (
    <ActionRow
      icon="trash-can-outline"
      label="Erase all data"
      isDestructive
      onPress={eraseIfConfirmed}
    />
  )
}
