import { type ReactNode, useState } from 'react'
import { TextButton } from '../controls/TextButton'

const PAGE_SIZE = 10

interface PagedListProps<Entry> {
  entries: readonly Entry[]
  initialCount: number
  renderEntries: (visibleEntries: Entry[]) => ReactNode
}

/** Caps a list inside a scrolling screen, with a button that adds a page at a time. */
export function PagedList<Entry>({
  entries,
  initialCount,
  renderEntries,
}: PagedListProps<Entry>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(initialCount)
  const nextCount = Math.min(PAGE_SIZE, entries.length - visibleCount)

  return (
    <>
      {renderEntries(entries.slice(0, visibleCount))}
      {nextCount > 0 && (
        <TextButton
          label={`Show ${nextCount} more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  )
}
