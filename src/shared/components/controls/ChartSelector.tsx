import type { ReactNode } from 'react'
import { type GestureResponderEvent, type LayoutChangeEvent, StyleSheet, View } from 'react-native'

interface ChartSelectorProps {
  label: string
  /** The selected point as text, which a screen reader announces. */
  valueText: string
  onTouch: (x: number) => void
  /** Moves the selection by one point, with `step` 1 or -1. */
  onStep: (step: number) => void
  onLayout: (event: LayoutChangeEvent) => void
  children: ReactNode
}

/** Lets a finger or a screen reader select a point of the chart inside it. */
export function ChartSelector({
  label,
  valueText,
  onTouch,
  onStep,
  onLayout,
  children,
}: ChartSelectorProps): ReactNode {
  const handleTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    onTouch(nativeEvent.locationX)

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={styles.chart}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  // This view is the touch target itself, so `locationX` is never relative to an SVG child.
  chart: { pointerEvents: 'box-only' },
})
