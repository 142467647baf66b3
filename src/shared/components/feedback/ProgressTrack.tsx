import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import type { ColorRole } from '@/shared/theme/colors'
import { durations, radii } from '@/shared/theme/tokens'
import { useAppTheme } from '@/shared/theme/useAppTheme'

interface ProgressTrackProps {
  label: string
  /** From 0 to 1. The bar turns green at 1. */
  progress: number
  trackColor?: ColorRole
}

/** Animates each change of `progress`. In a recycled list row, give it the item's id as its key. */
export function ProgressTrack({
  label,
  progress,
  trackColor = 'surfaceVariant',
}: ProgressTrackProps): ReactNode {
  const { colors } = useAppTheme()
  const percent = Math.round(progress * 100)
  const fillColor = progress === 1 ? colors.success : colors.primary
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: durations.progress }),
  }))

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <Animated.View style={[styles.track, { backgroundColor: fillColor }, fillStyle]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 2 * radii.bar, borderRadius: radii.bar, overflow: 'hidden' },
})
