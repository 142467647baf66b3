import type { ReactNode } from 'react'
import { ImportFileButton } from '@/features/backup/components/ImportFileButton'
import { ItemListScreen } from '@/features/items/list/ItemListScreen'

export default function ItemsRoute(): ReactNode {
  return <ItemListScreen importAction={<ImportFileButton />} />
}
