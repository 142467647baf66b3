import { type LayoutChangeEvent, useWindowDimensions } from 'react-native'
import { useLayoutWidth } from './useLayoutWidth'

interface ColumnCount {
  columnCount: number
  onLayout: (event: LayoutChangeEvent) => void
}

/** Counts the columns that fit the measured view. `minColumnWidth` grows with the font scale. */
export function useColumnCount(minColumnWidth: number): ColumnCount {
  const { width, onLayout } = useLayoutWidth()
  const { fontScale } = useWindowDimensions()
  const columnWidth = minColumnWidth * Math.max(1, fontScale)
  return { columnCount: Math.max(1, Math.floor(width / columnWidth)), onLayout }
}
