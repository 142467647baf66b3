import { useState } from 'react'
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native'

interface LayoutWidth {
  /** The window's width until the view has been measured. */
  width: number
  onLayout: (event: LayoutChangeEvent) => void
}

export function useLayoutWidth(): LayoutWidth {
  const [width, setWidth] = useState(useWindowDimensions().width)

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A view on a hidden screen measures 0.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width)
  }

  return { width, onLayout: handleLayout }
}
