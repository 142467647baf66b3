import type { ReactNode } from 'react'
import { NotFoundScreen } from '@/shared/components/feedback/NotFoundScreen'

export function ItemNotFound(): ReactNode {
  return <NotFoundScreen title="Item not found" message="It may have been deleted." />
}
