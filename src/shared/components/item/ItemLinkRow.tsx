import type { ReactNode } from 'react'
import type { Item } from '@/core/domain/item/item.schema'
import { openItem } from '@/shared/navigation'
import { TouchTarget } from '../controls/TouchTarget'
import { AppIcon } from '../text/AppIcon'
import { ItemRow } from './ItemRow'

interface ItemLinkRowProps {
  item: Item
  /** Defaults to the item's name. */
  title?: string
  detail: string
}

/** A row that opens its item. */
export function ItemLinkRow({ item, title = item.name, detail }: ItemLinkRowProps): ReactNode {
  return (
    <TouchTarget label={`${title}. ${detail}`} onPress={() => openItem(item.id)}>
      <ItemRow categoryId={item.categoryId} title={title} detail={detail}>
        <AppIcon name="chevron-right" size={24} />
      </ItemRow>
    </TouchTarget>
  )
}
