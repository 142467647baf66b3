import type { ReactNode } from 'react'
import { itemSortSchema } from '@/core/domain/settings/settings.schema'
import { AppButton } from '@/shared/components/controls/AppButton'
import { ChoiceField } from '@/shared/components/form/ChoiceField'
import { AppSheet } from '@/shared/components/sheet/AppSheet'
import { useUpdateSettings } from '@/shared/hooks/useUpdateSettings'
import { useAppStore } from '@/shared/store/stores'
import { SORT_LABELS } from '../itemList.labels'

const KEY_OPTIONS = itemSortSchema.shape.key.options.map((key) => ({
  value: key,
  label: SORT_LABELS[key].name,
}))

export function SortSheet({ onClose }: { onClose: () => void }): ReactNode {
  const sort = useAppStore((state) => state.data.settings.itemSort)
  const updateSettings = useUpdateSettings()
  const directionOptions = itemSortSchema.shape.direction.options.map((direction) => ({
    value: direction,
    label: SORT_LABELS[sort.key][direction],
  }))

  return (
    <AppSheet title="Sort" footer={<AppButton label="Done" onPress={onClose} />} onClose={onClose}>
      <ChoiceField
        label="Sort by"
        hasUnderline={false}
        options={KEY_OPTIONS}
        value={sort.key}
        onChange={(key) => updateSettings({ itemSort: { ...sort, key } })}
      />
      <ChoiceField
        label="Order"
        hasUnderline={false}
        options={directionOptions}
        value={sort.direction}
        onChange={(direction) => updateSettings({ itemSort: { ...sort, direction } })}
      />
    </AppSheet>
  )
}
