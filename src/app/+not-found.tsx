import type { ReactNode } from 'react'
import { NotFoundScreen } from '@/shared/components/feedback/NotFoundScreen'

export default function NotFoundRoute(): ReactNode {
  return (
    <NotFoundScreen title="Nothing here" message="This link does not lead anywhere in Wellused." />
  )
}
